import type { ReactElement, ReactNode } from 'react';

interface FormProps {
  className: 'row' | 'stack';
  onSubmit: () => void;
  children: ReactNode;
}

export function Form({ onSubmit, ...props }: FormProps): ReactElement {
  return (
    <form
      {...props}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    />
  );
}
