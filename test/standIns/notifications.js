export {createMemoryNotifications as createTestNotifications} from '../../dev/standIns/memoryNotifications.js';
