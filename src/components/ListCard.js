import {Children, Fragment} from 'react';
import {Divider} from 'react-native-paper';
import {Card} from './Card.js';

/** A short list of rows on one card, with a line between them. */
export function ListCard({children}) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
