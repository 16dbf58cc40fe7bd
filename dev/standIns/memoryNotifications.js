/** A phone's alarms, held in memory. An alarm has rung once the clock has reached its time. */
export function createMemoryNotifications({clock, onRing}) {
  const waiting = new Map();
  const rung = [];
  let tapListener = null;

  function ringDue() {
    const soonestFirst = [...waiting.values()].sort((a, b) => a.at - b.at);
    for (const alarm of soonestFirst.filter(({at}) => at <= clock.now())) {
      waiting.delete(alarm.id);
      rung.push(alarm);
      onRing?.(alarm);
    }
    return {rung: [...rung], pending: soonestFirst.filter(({id}) => waiting.has(id))};
  }

  const notifications = {
    permission: 'granted',
    pending: () => ringDue().pending,
    rung: () => ringDue().rung,
    tap: (alarm) => tapListener(alarm.opens),

    readPermission: async () => notifications.permission,
    requestPermission: async () => {},
    async openSettings() {
      notifications.permission = 'granted';
    },
    pendingIds: async () => notifications.pending().map(({id}) => id),
    async set(alarm) {
      if (alarm.at <= clock.now()) {
        throw new Error('An alarm must be in the future');
      }
      waiting.set(alarm.id, alarm);
    },
    cancel: async (id) => waiting.delete(id),
    onTap(listener) {
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },
  };
  return notifications;
}
