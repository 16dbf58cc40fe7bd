import {useEffect, useRef} from 'react';
import {useBackgroundApi} from '../../api/useApi.js';
import {findRole} from '../../onboarding/roles.js';
import {useSettings} from '../../storage/useSettings.js';

/** Brings the role that others see up to date. Sync does that too, but a free account has no sync. */
export function useShownRole(me) {
  const api = useBackgroundApi();
  const role = findRole(useSettings().role)?.id;
  // Once a visit, or two of her phones with different roles would correct each other for ever.
  const hasChecked = useRef(false);

  useEffect(() => {
    if (!me?.handle || !role || hasChecked.current) {
      return;
    }
    hasChecked.current = true;
    if (me.role !== role) {
      api.put('/handle', {handle: me.handle, role});
    }
  }, [api, me, role]);
}
