import {Column} from './Layout.js';
import {Text} from './Text.js';

export function Section({title, children}) {
  return (
    <Column>
      <Text role="heading" variant="label" tone="action">
        {title}
      </Text>
      {children}
    </Column>
  );
}
