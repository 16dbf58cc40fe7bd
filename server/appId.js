/** The bundle id on iOS, and the application id on Android. */
export const APP_ID = 'app.penlight.nurse';
