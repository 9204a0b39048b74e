import {
  MAX_PIN_ACCURACY_M,
  MAX_PIN_PHOTOS,
  MAX_TRAIL_POINTS,
  MAX_WALK_FIXES,
  TEXT_LIMITS,
} from '../rules/limits.ts';

const {
  nickname,
  trailName,
  description,
  pinNote,
  comment,
  review,
  caption,
  reportNote,
  search,
} = TEXT_LIMITS;

/** An i18next resource, shared by the phone's forms and the server's refusals. */
export const fieldProblemsEn = {
  nickname: `Use ${nickname.min} to ${nickname.max} characters for the nickname.`,
  trailName: `Use ${trailName.min} to ${trailName.max} characters for the name.`,
  description: `Keep the description to ${description.max} characters.`,
  pinNote: `Keep the note to ${pinNote.max} characters.`,
  comment: `Keep the comment to ${comment.max} characters.`,
  review: `Keep the review to ${review.max} characters.`,
  caption: `Keep the caption to ${caption.max} characters.`,
  reportNote: `Keep the details to ${reportNote.max} characters.`,
  search: `Type ${search.min} to ${search.max} characters to search for.`,
  characters:
    'This has an invisible or broken character. Type it again rather than pasting it.',
  email: 'Enter an e-mail address, such as name@example.com.',
  code: 'Enter the six digits from the e-mail.',
  mobilityProfile:
    'Choose how you get around: wheelchair, walker, pram or general.',
  category: 'Choose what kind of obstacle it is.',
  rating: 'Choose from 1 to 5 stars.',
  reportReason: 'Choose what is wrong with it.',
  emptyComment: 'Write something first.',
  photoCount: `A pin takes up to ${MAX_PIN_PHOTOS} photos.`,
  photoUrl: 'Give the address that the photo upload returned.',
  accuracy: `The position must be accurate to ${MAX_PIN_ACCURACY_M} m or better. Wait for a better GPS signal.`,
  id: 'Give an id in the form of a UUID.',
  lat: 'Give a latitude from -90 to 90.',
  lng: 'Give a longitude from -180 to 180.',
  bbox: 'Give the bounds as west,south,east,north, in degrees and in that order.',
  time: 'Give a time in ISO 8601 with seconds and a UTC offset, such as 2027-01-07T09:30:00+09:00.',
  endedAt: 'A finished walk needs an end time, no earlier than its start.',
  path: `Give a GeoJSON LineString of 2 to ${MAX_TRAIL_POINTS} points, longitude first.`,
  fixCount: `A walk holds up to ${MAX_WALK_FIXES} GPS points.`,
  trailSource: 'Give either walkId or path, and not both.',
  cursor: 'Give the nextCursor of the page before, or none.',
};

export type FieldProblem = keyof typeof fieldProblemsEn;
