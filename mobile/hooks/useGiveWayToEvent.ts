import { CommonActions, useNavigation, useRoute, type NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

const EVENT_DETAIL = '[id]/index';

/** Once a step of booking is over, Event detail takes its place in the stack, even under the screen now on top. */
export function useGiveWayToEvent(isOver: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!isOver) return;
    navigation.dispatch((state: NavigationState) => {
      const routes = state.routes.flatMap((route, index) => {
        if (route.key !== key) return [route];
        const isOverDetail = state.routes[index - 1]?.name === EVENT_DETAIL;
        return isOverDetail ? [] : [{ key: `${key}-detail`, name: EVENT_DETAIL, params: route.params }];
      });
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isOver, navigation, key]);
}
