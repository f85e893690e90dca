import { useEffect, useRef, useState, type RefCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { ZodForm } from './useZodForm';

/** Gives the props of a view around the named fields. */
export type Anchor<Values> = (...names: (keyof Values & string)[]) => { ref: RefCallback<View>; collapsable: false };

interface FirstErrorInView<Values> {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all the fields. */
  fieldsRef: RefObject<View | null>;
  anchor: Anchor<Values>;
  /** Submits the form, then scrolls to its first error if it has one. */
  submit(): Promise<void>;
}

export function useFirstErrorInView<Values>(form: ZodForm<Values>): FirstErrorInView<Values> {
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const [inError] = useState(() => new Map<string, View>());
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const fields = fieldsRef.current;
    if (!fields || inError.size === 0) return;
    const tops = [...inError.values()].map(
      (view) => new Promise<number>((resolve) => view.measureLayout(fields, (_, top) => resolve(top))),
    );
    // The fields start under the screen's title, so this leaves as much room above the first error.
    void Promise.all(tops).then((all) => scrollRef.current?.scrollTo({ y: Math.min(...all) }));
  }, [tries, inError]);

  return {
    scrollRef,
    fieldsRef,
    anchor: (...names) => ({
      collapsable: false,
      ref(view) {
        if (view && names.some((name) => form.field(name).error)) inError.set(names.join(), view);
        else inError.delete(names.join());
      },
    }),
    async submit() {
      await form.submit();
      setTries((count) => count + 1);
    },
  };
}
