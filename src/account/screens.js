export const accountScreens = [
  {name: 'SignIn', title: 'signIn.title', load: () => require('./SignInScreen.js').SignInScreen},
  {name: 'Passkeys', title: 'passkeys.title', load: () => require('./PasskeysScreen.js').PasskeysScreen},
];
