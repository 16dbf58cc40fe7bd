import {Screen} from '../components/Screen.js';
import {ServerState} from './ServerState.js';

/** For a screen that has nothing else to show until the server answers. Takes ServerState's props. */
export function ServerStateScreen(props) {
  return (
    <Screen>
      <ServerState {...props} />
    </Screen>
  );
}
