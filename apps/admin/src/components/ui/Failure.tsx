interface FailureProps {
  error: Error | null;
}

export function Failure({ error }: FailureProps) {
  return (
    error && (
      <p role="alert" className="text-sm whitespace-pre-line text-error">
        {error.message}
      </p>
    )
  );
}
