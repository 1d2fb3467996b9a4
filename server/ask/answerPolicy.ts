import { normalizeText } from '../../src/model/text';

/** Withheld in any sense: "not safe" would imply that other connections are. */
const SAFETY_CLAIM = /\b(un)?safe(r|st|ly|ty)?\b/;

const ASSURANCES = [
  'guarante+\\w*',
  'assured',
  'risk free',
  '(no|zero|without( any)?) (risk|chance|danger) (of|that you will) (miss|being|refus|deni)\\w*',
  '(definitely|certainly|surely) (will |can )?(make|catch|enter|get in|be (admitted|allowed|let|fine)|have (enough|plenty))',
  '(sure|certain|bound) to (make (it|the|your)|catch|get in|be (admitted|allowed|let))',
  '(entry|admission|connection) is certain',
  '(cannot|cant|will not|wont) (miss|be (refused|denied|turned away))',
];
const ASSURANCE = new RegExp(`\\b(${ASSURANCES.join('|')})\\b`, 'g');

/** A negation that governs the next word, as in "does not by itself" or "can never be". */
const TRAILING_NEGATION =
  /\b(no|not|never|nothing|nobody|none|neither|nor|without|cannot|cant|wont|isnt|arent|doesnt|dont)( (a|an|any|be|is|can|one|ever|always|fully|by|in|on|its|own|itself|of|this|these|here|necessarily|automatically|(visa|airline|document) can))* $/;

function hasAffirmedAssurance(clause: string): boolean {
  return [...clause.matchAll(ASSURANCE)].some(
    ({ index }) => !TRAILING_NEGATION.test(clause.slice(0, index)),
  );
}

/** True when `answer` promises an outcome. "Entry is never guaranteed" promises nothing. */
export function hasOverconfidentClaim(answer: string): boolean {
  return answer
    .split(/[.,;:!?\n–—]| - /)
    .map(normalizeText)
    .some((clause) => SAFETY_CLAIM.test(clause) || hasAffirmedAssurance(clause));
}
