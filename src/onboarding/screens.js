export const onboardingScreens = [
  {
    name: 'Onboarding',
    title: 'brand.name',
    load: () => require('./WelcomeScreen.js').WelcomeScreen,
    options: {headerShown: false},
  },
  {name: 'OnboardingNotice', title: 'onboarding.noticeTitle', load: () => require('./NoticeScreen.js').NoticeScreen},
];
