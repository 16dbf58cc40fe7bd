import {Field} from './Field.js';
import {Row} from './Layout.js';
import {Tile} from './Tile.js';

/** Picks one of `options`, each a {value, label, detail?}. `children` are further tiles, such as "Other…". */
export function TileChoice({label, hint, error, options, value, onChange, children}) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Tile
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </Row>
    </Field>
  );
}
