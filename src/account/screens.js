export const accountScreens = [
  {name: 'SignIn', title: 'signIn.title', load: () => require('./SignInScreen.js').SignInScreen},
];
