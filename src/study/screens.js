const DRILL = {paid: true, needs: ['studyProgress']};

export const studyScreens = [
  {name: 'Study', title: 'study.title', load: () => require('./StudyScreen.js').StudyScreen, paid: true},
  {name: 'StudyTopic', title: 'study.ai.title', load: () => require('./ai/TopicScreen.js').TopicScreen, paid: true},
  {name: 'StudyQuiz', title: 'study.quiz.title', load: () => require('./ai/QuizScreen.js').QuizScreen, paid: true},
  {
    name: 'StudyExplanation',
    title: 'study.explanation.title',
    load: () => require('./ai/ExplanationScreen.js').ExplanationScreen,
    paid: true,
  },
  {
    name: 'DoseDrill',
    title: 'study.drills.doses.title',
    load: () => require('./drills/DoseDrillScreen.js').DoseDrillScreen,
    ...DRILL,
  },
  {
    name: 'LabFlashcards',
    title: 'study.drills.labs.title',
    load: () => require('./drills/LabFlashcardsScreen.js').LabFlashcardsScreen,
    ...DRILL,
  },
  {
    name: 'AbbreviationFlashcards',
    title: 'study.drills.abbreviations.title',
    load: () => require('./drills/AbbreviationFlashcardsScreen.js').AbbreviationFlashcardsScreen,
    ...DRILL,
  },
];
