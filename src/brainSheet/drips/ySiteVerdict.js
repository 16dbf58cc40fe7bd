/**
 * The worst finding among a patient's drips as `summarize` gives it, with the `ownLine` drips that may share with none.
 * Null for fewer than two. The table is large, so it loads only once there is a pair to look up.
 */
export function ySiteVerdict(drips, t) {
  if (drips.length < 2) {
    return null;
  }
  const {checkDrips} = require('../../compatibility/checkDrips.js');
  const {summarize} = require('../../compatibility/wording.js');
  const {ownLineReason} = require('../../compatibility/ySiteDrugs.js');
  return {...summarize(checkDrips(drips), t), ownLine: drips.filter(({drugId}) => ownLineReason(drugId))};
}
