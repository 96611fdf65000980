// The localStorage keys that hold what a phone's operating system would. Playwright uses them too.
export const TOKEN_KEY = 'preview.pushToken';
export const PERMISSION_KEY = 'preview.notificationPermission';
