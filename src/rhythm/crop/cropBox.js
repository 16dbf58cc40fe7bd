// A box gives each of its edges as a share of the photo's width or height.
import {clamp} from '../../../common/rhythm/numbers.js';

export const WHOLE_PHOTO = {left: 0, top: 0, right: 1, bottom: 1};
export const EDGES = ['top', 'bottom', 'left', 'right'];

const SMALLEST_SIDE = 0.05;
const INWARD = {left: 1, top: 1, right: -1, bottom: -1};

/** Moves the given edges as far toward their new places as the photo and the opposite edges allow. */
export function moveEdges(box, places) {
  const wanted = {...box, ...places};
  const left = clamp(wanted.left, 0, Math.max(box.right - SMALLEST_SIDE, 0));
  const top = clamp(wanted.top, 0, Math.max(box.bottom - SMALLEST_SIDE, 0));
  return {
    left,
    top,
    right: clamp(wanted.right, Math.min(left + SMALLEST_SIDE, 1), 1),
    bottom: clamp(wanted.bottom, Math.min(top + SMALLEST_SIDE, 1), 1),
  };
}

export function trimEdge(box, edge, share) {
  return moveEdges(box, {[edge]: box[edge] + INWARD[edge] * share});
}

export async function cropPhoto(photo, box) {
  if (box === WHOLE_PHOTO) {
    return photo;
  }
  return photo.crop({
    left: Math.round(box.left * photo.width),
    top: Math.round(box.top * photo.height),
    right: Math.round(box.right * photo.width),
    bottom: Math.round(box.bottom * photo.height),
  });
}
