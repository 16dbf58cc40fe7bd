import {useEffect} from 'react';
import {useHideSnackbar} from './Snackbar.js';

/** Takes the snackbar away when something that it could cover, such as a result or a Confirm button, appears. */
export function useClearOfSnackbar(hasAppeared) {
  const hideSnackbar = useHideSnackbar();
  useEffect(() => {
    if (hasAppeared) {
      hideSnackbar();
    }
  }, [hasAppeared, hideSnackbar]);
}
