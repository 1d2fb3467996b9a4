import type { Finding } from '../../model/finding';
import { capitalizeFirst, formatList } from '../../model/text';
import { citeAdvicePage } from '../../reference/advicePage';
import {
  listEntryAdvice,
  PROOFS,
  type EntryAdvice,
  type Proof,
} from '../../reference/entry/entryAdvice';
import { createRuleFinding } from '../ruleFinding';
import { isVisitor, type Crossing } from './crossing';
import { createDocumentTask } from './findingParts';
import { findInsuranceRequirement } from './insuranceRequirement';

const PROOF_NAMES: Record<Proof, string> = {
  onward: 'a return or onward ticket',
  funds: 'proof of enough money for the stay',
  lodging: 'a booking or address for your stay',
  insurance: 'proof of travel insurance',
};

/** What border officers ask for in most countries. */
const USUAL_PROOFS: Proof[] = ['onward', 'funds', 'lodging'];

function createProofFinding(
  content: Omit<Finding, 'origin' | 'citation'>,
  advice: EntryAdvice | undefined,
  { today }: Crossing,
): Finding {
  return advice
    ? createRuleFinding(content, citeAdvicePage(advice.page), today)
    : { ...content, origin: 'guidance' };
}

function describeProofs(crossing: Crossing, advice: EntryAdvice[]): Finding {
  const { border } = crossing;
  const statedProofs = PROOFS.filter((proof) =>
    advice.some(({ proofs }) => proofs?.includes(proof)),
  );
  const proofs = statedProofs.length > 0 ? statedProofs : USUAL_PROOFS;
  return createProofFinding(
    {
      id: `documents:proofs:${border.area}`,
      status: 'info',
      title: `What you may be asked to show in ${border.nameInSentence}`,
      reason: `${capitalizeFirst(formatList(proofs.map((proof) => PROOF_NAMES[proof])))}.`,
      task: createDocumentTask('proofs', {
        milestone: 'd3',
        title: 'Save your tickets, bookings and proof of funds offline',
        reason: 'Border officers may ask to see them before your phone has a connection.',
        inputs: '',
      }),
    },
    advice[0],
    crossing,
  );
}

function checkOnwardTravel(crossing: Crossing, advice: EntryAdvice[]): Finding | undefined {
  const { border } = crossing;
  if (!border.isOpenEnded) return undefined;
  const task = createDocumentTask(`onward:${border.area}`, {
    milestone: 'd14',
    title: `Get proof of onward travel from ${border.nameInSentence}`,
    reason:
      'Airlines can refuse to board a visitor who has no ticket out. Book one that you can change, or ask the airline what it accepts.',
    inputs: '',
  });
  const title = `A one-way ticket may not get you into ${border.nameInSentence}`;
  const source = advice.find(({ proofs }) => proofs?.includes('onward'));
  return createProofFinding(
    { id: task.id, status: 'warn', title, reason: task.reason, task },
    source,
    crossing,
  );
}

function describeInsurance({ border, nationality, today }: Crossing): Finding | undefined {
  const requirement = findInsuranceRequirement(border.countryCode, nationality);
  if (!requirement) return undefined;
  const id = `documents:insurance:${border.area}`;
  const content = {
    id,
    status: 'info',
    title: 'Compulsory insurance',
    reason: requirement.text,
  } as const;
  return createRuleFinding(content, requirement.citation, today);
}

export function listProofFindings(crossing: Crossing): Finding[] {
  const { border, nationality } = crossing;
  if (!isVisitor(crossing) || border.connectionReason) return [];
  // The fullest list comes first, because it is the one that gets cited.
  const advice = listEntryAdvice(border.countryCode, nationality)
    .filter(({ proofs }) => proofs)
    .sort((left, right) => (right.proofs?.length ?? 0) - (left.proofs?.length ?? 0));
  return [
    checkOnwardTravel(crossing, advice),
    describeInsurance(crossing),
    describeProofs(crossing, advice),
  ].filter((finding) => finding !== undefined);
}
