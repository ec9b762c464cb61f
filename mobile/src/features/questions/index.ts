export { AnswerRows } from './AnswerRows';
export { LanguageOptions } from './inputs/LanguageOptions';
export { QuestionForm } from './QuestionForm';
export { getQuestionTexts } from './questionTexts';
export type { QuestionId } from './questionIds';
export { useAnswerForm } from './useAnswerForm';
