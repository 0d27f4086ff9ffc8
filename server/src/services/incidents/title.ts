import { upperFirst } from 'es-toolkit';

const TITLE_CHARACTERS = 80;

const GREETINGS = [
  'hello|hi|hey|dear|greetings|good (?:morning|afternoon|evening|day)',
  'bonjour|bonsoir|hallo|guten (?:tag|morgen|abend)|hola|buen[oa]s \\p{L}+|buongiorno|ciao|olá',
].join('|');
/** A greeting, up to four more words, and a mark or the end of the line. */
const OPENING = new RegExp(
  `^(?:${GREETINGS})((?: (?:(?:mr|mrs|ms|dr)\\.|[\\p{L}/&'’-]+)){0,4}) *(?:[,:;!.]+|(?=\\n))\\s*`,
  'iu',
);
/** "Hi team" greets someone, and "Hi pressure alarm" does not. */
const ADDRESSEE = /^(\p{Lu}.*|there|all|team|everyone|folks|guys|support|sirs?|madam|or|and|&)$/u;

function withoutGreeting(text: string): string {
  const [opening = '', addressed = ''] = OPENING.exec(text) ?? [];
  const greets = addressed.split(' ').every((word) => !word || ADDRESSEE.test(word));
  return (opening && greets && upperFirst(text.slice(opening.length))) || text;
}

/** The start of what a customer reports, cut at a word. A line that ends in a comma goes on below. */
export function titleOf(text: string): string {
  const said = withoutGreeting(text.trim()).replace(/(?<=[,:，])[^\S\n]*\n\s*/g, ' ');
  const characters = [...said.replace(/\n.*/s, '').trim()];
  if (characters.length <= TITLE_CHARACTERS) return characters.join('');
  const cut = characters.slice(0, TITLE_CHARACTERS).join('');
  return `${cut.replace(/\s+\S*$/, '')}…`;
}
