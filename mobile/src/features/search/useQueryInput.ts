import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

export interface QueryInput {
  text: string;
  /** The trimmed text, once typing has paused. */
  query: string;
  changeText(text: string): void;
  /** Sets the text and the query at once. */
  submitText(text: string): void;
}

export function useQueryInput(): QueryInput {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function submitText(submittedText: string): void {
    setText(submittedText);
    setQuery(submittedText.trim());
  }

  return { text, query, changeText: setText, submitText };
}
