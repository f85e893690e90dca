import type { Entry, TrackList } from './trackList';

type Attributes = Partial<Record<string, string>>;

/** Kinds of child kept for one track. Real files have about ten. */
const MAX_CHILDREN = 50;

/** The root element is at depth 1. */
export interface XmlListener {
  open(name: string, depth: number, attributes: Attributes): void;
  close(name: string, depth: number): void;
  text?: (text: string) => void;
}

/** For formats that keep a track in the attributes of one element, found at `path` below the root, and its children. */
export function elementsAt(
  path: string[],
  toEntry: (own: Attributes, children: ReadonlyMap<string, Attributes>) => Entry,
): (list: TrackList) => XmlListener {
  const trackDepth = path.length + 1;
  return (list) => {
    let matchedDepth = 1;
    let own: Attributes = {};
    const children = new Map<string, Attributes>();
    return {
      open(name, depth, attributes) {
        if (depth !== matchedDepth + 1) return;
        if (matchedDepth === trackDepth) {
          if (children.size < MAX_CHILDREN) children.set(name, attributes);
        } else if (name === path[depth - 2]) {
          matchedDepth = depth;
          own = attributes;
        }
      },
      close(_name, depth) {
        if (depth !== matchedDepth) return;
        matchedDepth--;
        if (depth !== trackDepth) return;
        list.add(toEntry(own, children));
        children.clear();
      },
    };
  };
}
