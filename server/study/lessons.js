import {z} from 'zod';
import {QUIZ_LENGTH} from '../../common/study/limits.js';
import {shuffle} from '../../common/study/shuffle.js';
import {readJson} from './readJson.js';

const WRONG_ANSWERS = 3;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const textSchema = z
  .string()
  .trim()
  .refine((text) => text !== '' && !text.includes('\0') && text.isWellFormed());

function areDistinct(texts) {
  return new Set(texts.map((text) => text.toLowerCase())).size === texts.length;
}

// The model writes the right answer out and we place it, so it can't miscount an index or favour a position.
const questionSchema = z
  .object({
    question: textSchema,
    correctAnswer: textSchema,
    wrongAnswers: z.array(textSchema).length(WRONG_ANSWERS),
    rationale: textSchema,
  })
  .refine(({correctAnswer, wrongAnswers}) => areDistinct([correctAnswer, ...wrongAnswers]));

function withShuffledChoices({question, correctAnswer, wrongAnswers, rationale}) {
  const choices = shuffle([correctAnswer, ...wrongAnswers], Math.random);
  return {question, choices, correctIndex: choices.indexOf(correctAnswer), rationale};
}

/** What the model can be asked for. Each `task` describes its schema too, since llama.cpp doesn't show it the schema. */
export const LESSONS = {
  quiz: {
    task: `Write exactly ${QUIZ_LENGTH} different multiple-choice questions on the topic.
Reply as {"questions": [{"question": "", "correctAnswer": "", "wrongAnswers": ["", "", ""], "rationale": ""}]}.
Each has one best answer and ${WRONG_ANSWERS} plausible wrong ones, in plain text.
The answers will be shuffled, so don't letter or number them, and never use "all of the above" or "none of the above".
The rationale says in two or three sentences why the answer is right and the others are not.`,
    schema: z
      .object({questions: z.array(questionSchema).length(QUIZ_LENGTH)})
      .refine(({questions}) => areDistinct(questions.map(({question}) => question))),
    toResult: ({questions}) => ({questions: questions.map(withShuffledChoices)}),
  },
  explanation: {
    task: `Explain the topic in under 350 words: what it is, what to look for, what to do, and when to get help.
Reply as {"explanation": ""}. The text is Markdown with short headings and lists, and no links, images or tables.`,
    schema: z.object({explanation: textSchema}),
    toResult: ({explanation}) => ({explanation}),
  },
};

// A server that ignores the schema leaves in the model's thinking and its code fence.
function unwrap(content) {
  return content
    .replace(/^\s*<think>.*?<\/think>/s, '')
    .trim()
    .replace(/^```(?:json)?|```$/gi, '');
}

/** A chat completion as a whole `result`, or a `failure`. */
export function readLesson(kind, completion) {
  const choice = completion?.choices?.[0];
  if (choice?.finish_reason === 'length') {
    return {failure: 'aiCutOff'};
  }
  const content = choice?.message?.content;
  const {schema, toResult} = LESSONS[kind];
  const {data} = schema.safeParse(typeof content === 'string' && readJson(unwrap(content)));
  return data ? {result: toResult(data)} : {failure: 'aiMalformed'};
}
