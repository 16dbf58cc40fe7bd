import looks from '../../json/pillLooks.json' with {type: 'json'};

export const {colors: PILL_COLORS, shapes: PILL_SHAPES} = looks;

// Labels call the same caplet oval or capsule-shaped, so she filters by a group of shapes.
export const SHAPE_GROUPS = [...new Set(Object.values(PILL_SHAPES).map(({group}) => group))];

/** Her choice of colour and shape, as the `looks` that `search` takes. */
export function looksOf({color, shapeGroup}) {
  const shapes = Object.keys(PILL_SHAPES).filter((shape) => PILL_SHAPES[shape].group === shapeGroup);
  return [color && [color], shapeGroup && shapes].filter(Boolean);
}

/** "White / Blue · Capsule-shaped" */
export function describeLook({colors, shape}, t) {
  return `${colors.map((color) => t(`library.colors.${color}`)).join(' / ')} · ${t(`library.shapes.${shape}`)}`;
}
