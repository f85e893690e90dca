import { createContext, use, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** True inside a row that is being swiped, where a browser would count the end of the drag as a tap. */
export const SwipingContext = createContext(false);

/** A button with no look of its own, which dims while pressed. */
export function Touchable({ className = '', onPress, ...rest }: PressableProps): ReactNode {
  const swiping = use(SwipingContext);
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={swiping ? null : onPress}
      {...rest}
    />
  );
}
