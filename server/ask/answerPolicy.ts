import { normalizeText } from '../../src/model/text';

// Every pattern matches normalized text: lower case, with no apostrophes or other punctuation.

/** Withheld in any sense: "not safe" would imply that other connections are. */
const SAFETY_CLAIM = /\b(un)?safe(r|st|ly|ty)?\b/;

const WILL = '(will|youll|theyll|itll|should|going to)';
const WILL_NOT = '(cannot|cant|will not|wont|will never|should not|shouldnt|not going to)';
const CERTAINLY = '(definitely|certainly|surely|easily|comfortably|absolutely|undoubtedly)';
const IS = `(is|are|looks|seems|${WILL} be)( (${CERTAINLY}|perfectly|completely|totally|very|quite))?`;
const CONNECTION = '(connections?|layovers?|stopovers?|transfers?)';
const LOCATION = '( (in|at|to|into|through|via)( \\w+){1,3})?';
const MAKE_FLIGHT = `(make it(?! (clear|easier|harder))|(make|catch) (the|your|this|that|both)( \\w+)? (${CONNECTION}|flights?|plane))`;
const BE_ADMITTED =
  '(get in|be (admitted|let in(to)?|allowed (in(to)?|entry|to enter)|granted entry|waved through)|(let you in|admit you))';
const TROUBLE = '(problems?|trouble|issues?|difficulty|difficulties)';
const AT_CHECKPOINT = `(making|catching|connecting|entering|getting (in|into|through)|(at|with) ((the|your|this) )?(border|immigration|entry|${CONNECTION}))`;

const GENERAL_ASSURANCES = [
  'guarante+\\w*',
  'assured',
  'risk free',
  '(a sure thing|a certainty|a formality|100 (percent |per cent )?(sure|certain))',
  '(nothing|no need|no reason) to worry',
  `(you ${WILL}|youll|you are|youre)( be)? (fine|ok|okay|all set|good to go)`,
  `${CERTAINLY} (will |can )?(make|catch|enter|get in|be (admitted|allowed|let|fine)|have (enough|plenty))`,
  `(${WILL}|(sure|certain|bound) to) (${MAKE_FLIGHT}|${BE_ADMITTED})`,
  `${WILL_NOT} (miss|be (refused|denied|turned away)|(refuse|deny) you|turn you away)`,
  '(no|zero|without( any)?) (risk|chance|danger|way) (of|(that )?(you will|youll)) (miss|be|refus|deni)\\w*',
  `(no|${WILL_NOT} have( any| a)?) ${TROUBLE} ${AT_CHECKPOINT}`,
];

const CONNECTION_ASSURANCES = [
  `${CONNECTION}${LOCATION} ${IS} (certain|fine|ok|okay|easy|comfortable|secure|doable|long enough|no problem|not (a problem|at risk|risky))`,
  `(an easy|a comfortable) ${CONNECTION}`,
  `(have|youve got|there is|theres|that is|thats|(gives?|leaves?)( you)?) (plenty of|ample|lots of|(more than )?enough|sufficient) time`,
  `(hours?|minutes|h( \\d+)?|${CONNECTION})${LOCATION} ${IS} (plenty|ample|(more than )?enough|sufficient)`,
];

const ENTRY_ASSURANCES = [
  `(entry|admission)${LOCATION} ${IS} (certain|automatic|no problem)`,
  `(entry|admission) ${WILL} be granted`,
];

const ASSURANCE = new RegExp(
  `\\b(${[...GENERAL_ASSURANCES, ...CONNECTION_ASSURANCES, ...ENTRY_ASSURANCES].join('|')})\\b`,
  'g',
);

const NEGATION =
  '(no|not|never|nothing|nobody|none|neither|nor|without|cannot|cant|wont|isnt|arent|doesnt|dont)';
const NEGATION_FILLER =
  '(a|an|any|be|is|can|one|ever|always|fully|just|by|in|on|its|own|itself|of|this|these|here|necessarily|automatically|(visa|airline|document) can)';
/** The subject of a subordinate clause: "that you", "the officer". */
const SUBJECT = '( that)?( (you|they|it|the|your|this)( \\w+)?| \\d+)?';

/** Each matches the end of the text before an assurance, and takes the promise out of it. */
const QUALIFIERS = [
  // "does not by itself", "can never be"
  `${NEGATION}( ${NEGATION_FILLER})*`,
  // "does not mean that you", "no guarantee that you"
  `${NEGATION}( ${NEGATION_FILLER})* (guarantee[ds]?|means?|promise|say|assume|confirm|sure|certain)${SUBJECT}`,
  // "decides whether you", "make sure that you"
  `(whether|if|check|ensure|make sure|(^|to |please )confirm)${SUBJECT}`,
];
const TRAILING_QUALIFIER = new RegExp(`\\b(${QUALIFIERS.join('|')}) $`);

function hasAffirmedAssurance(clause: string): boolean {
  return [...clause.matchAll(ASSURANCE)].some(
    ({ index }) => !TRAILING_QUALIFIER.test(clause.slice(0, index)),
  );
}

/** True when `answer` promises an outcome. "Entry is never guaranteed" promises nothing. */
export function hasOverconfidentClaim(answer: string): boolean {
  return answer
    .split(/[.,;:!?\n–—]| - /)
    .map(normalizeText)
    .some((clause) => SAFETY_CLAIM.test(clause) || hasAffirmedAssurance(clause));
}
