const UNRELIABLE = 'Calls may go unanswered. Ask locally how to get help.';
const LIMITED_RESPONSE =
  'Help may be slow or may not come. Be ready to arrange your own transport.';
const NO_CENTRAL_NUMBER =
  'UK advice says that there is no central number, while Australian advice gives these. Ask locally.';

/** Model-labelled restatements of the sources' warnings. */
export const CAVEATS: Record<string, string> = {
  BF: 'Do not expect a response outside Ouagadougou. Ask locally how to get help.',
  BJ: LIMITED_RESPONSE,
  CD: 'There is no ambulance number: phone a hospital. Only some large cities have emergency services.',
  CF: 'Calls may go unanswered, and help is unlikely to come outside Bangui.',
  CG: 'There is no central number, and lines may not work. Keep the number of a local clinic with you.',
  GA: 'Calls may go unanswered, and you may need French. Remote places may get no help.',
  GM: NO_CENTRAL_NUMBER,
  GN: 'The country has no emergency services. For urgent care, phone a clinic.',
  GQ: `${UNRELIABLE} You may need your own transport.`,
  HT: LIMITED_RESPONSE,
  IO: 'If a life is at risk, radio Diego Garcia and declare a maritime emergency.',
  LR: UNRELIABLE,
  ML: LIMITED_RESPONSE,
  MR: UNRELIABLE,
  MW: UNRELIABLE,
  NG: 'Ambulances are very scarce. Be ready to arrange your own transport.',
  PN: 'The island has one police officer and no other service. Alert the nearest islander.',
  SL: LIMITED_RESPONSE,
  SO: UNRELIABLE,
  SS: NO_CENTRAL_NUMBER,
  SY: LIMITED_RESPONSE,
  TJ: 'Operators speak no English, so find someone to interpret.',
  TK: 'Tokelau has neither an ambulance nor a hospital.',
  TL: UNRELIABLE,
  VN: 'Operators speak only Vietnamese, so find someone to interpret.',
  YE: LIMITED_RESPONSE,
};

/**
 * Model-labelled: places with no advice page, and the place whose numbers they may share. A number
 * carries over only when libphonenumber also lists it for the first place.
 */
export const FALLBACK_COUNTRIES: Record<string, string> = {
  AC: 'SH',
  AS: 'US',
  AX: 'FI',
  CC: 'AU',
  CX: 'AU',
  FO: 'DK',
  GG: 'GB',
  GL: 'DK',
  IM: 'GB',
  JE: 'GB',
  MP: 'US',
  NF: 'AU',
  PR: 'US',
  SJ: 'NO',
  VA: 'IT',
  VI: 'US',
};
