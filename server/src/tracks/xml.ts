import { SaxesParser } from 'saxes';
import { invalid } from '../platform/errors';
import { MAX_ENTRY_LENGTH, type TextFile } from './text';
import type { TrackList } from './trackList';
import { XML_DIALECTS } from './xmlDialects';
import type { XmlListener } from './xmlListener';

const MAX_DEPTH = 100;
/** DJ programs copy the odd control character out of a tag as "&#1;", which XML forbids. */
const MAX_STRAY_CHARACTERS = 100_000;
const CUT_SHORT = 'This XML file is incomplete: it was cut short (truncated). Export it again.';
const UNKNOWN = 'This is a web page or XML file, but not one from rekordbox, Traktor, VirtualDJ or Apple Music';

export const isXml = (head: string): boolean =>
  /^\s*<(?:\?xml|!|html)/i.test(head) || XML_DIALECTS.some(({ root }) => head.trimStart().startsWith(`<${root}`));

function explainDamage({ message }: Error, line: number): Error {
  return invalid(
    message.includes('undefined entity')
      ? `This XML file uses a custom entity on line ${line}, which we don’t expand. Export it again.`
      : `This XML file is damaged on line ${line}. Export it again.`,
  );
}

/** saxes reads no DTD, so only XML's five standard entities are ever expanded. */
export async function readXml(file: TextFile, list: TrackList): Promise<string> {
  const parser = new SaxesParser();
  let source = '';
  let listener: XmlListener | undefined;
  let depth = 0;
  let sinceLastTag = 0;
  let strayCharacters = 0;

  function start(rootName: string): XmlListener {
    const dialect = XML_DIALECTS.find(({ root }) => root === rootName);
    if (!dialect) throw invalid(UNKNOWN);
    source = dialect.source;
    const started = dialect.listen(list);
    if (started.text) {
      parser.on('text', started.text);
      parser.on('cdata', started.text);
    }
    return started;
  }

  parser.on('error', (error) => {
    const isStray = error.message.includes('malformed character entity');
    if (!isStray || ++strayCharacters > MAX_STRAY_CHARACTERS) throw explainDamage(error, parser.line);
  });
  parser.on('opentag', ({ name, attributes }) => {
    sinceLastTag = 0;
    if (++depth > MAX_DEPTH) parser.fail('nested too deeply');
    listener ??= start(name);
    listener.open(name, depth, attributes);
  });
  parser.on('closetag', ({ name }) => listener?.close(name, depth--));

  let isBlankSoFar = true;
  for await (const piece of file.pieces) {
    const text: string = isBlankSoFar ? piece.trimStart() : piece;
    isBlankSoFar &&= !text;
    sinceLastTag += text.length;
    parser.write(text);
    if (sinceLastTag > MAX_ENTRY_LENGTH) parser.fail('unending tag');
  }
  if (!listener || depth > 0) throw invalid(CUT_SHORT);
  parser.close();
  return source;
}
