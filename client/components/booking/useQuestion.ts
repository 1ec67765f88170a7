import { useState } from 'react';

interface Open<Subject, Answer> {
  subject: Subject;
  /** null when the question is waved away. */
  answer: (answer: Answer | null) => void;
}

/** Lets an action await a sheet: `ask` sets `open`, from which the caller draws the sheet. */
export function useQuestion<Subject, Answer>() {
  const [open, setOpen] = useState<Open<Subject, Answer> | null>(null);

  const ask = (subject: Subject) =>
    new Promise<Answer | null>((resolve) => {
      function answer(given: Answer | null) {
        setOpen(null);
        resolve(given);
      }
      setOpen({ subject, answer });
    });

  return { open, ask };
}
