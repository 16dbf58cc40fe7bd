import {EmptyState} from './EmptyState.js';
import {Screen} from './Screen.js';

/** A whole screen that says one thing, such as why a tool can't open. Takes EmptyState's props. */
export function MessageScreen(props) {
  return (
    <Screen>
      <EmptyState {...props} />
    </Screen>
  );
}
