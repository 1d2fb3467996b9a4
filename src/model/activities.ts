export const ACTIVITY_LABELS = {
  sightseeing: 'Sightseeing',
  business: 'Business',
  beach: 'Beach',
  swimming: 'Swimming',
  hiking: 'Hiking',
  camping: 'Camping',
  winterSports: 'Winter sports',
  diving: 'Diving',
  surfing: 'Surfing',
  cycling: 'Cycling',
  running: 'Running',
  gym: 'Gym',
  golf: 'Golf',
  climbing: 'Climbing',
  safari: 'Safari',
  cruise: 'Cruise',
  driving: 'Driving',
  formalEvent: 'Formal event',
  nightlife: 'Nights out',
  photography: 'Photography',
} as const;

export type Activity = keyof typeof ACTIVITY_LABELS;

export const ACTIVITIES = Object.keys(ACTIVITY_LABELS) as Activity[];
