import { useEffect, useState } from 'react';
import { Button } from './controls';

const CONFIRMATION_MS = 1500;

export default function CopyButton({ value, label }) {
  const [isCopied, setCopied] = useState(false);
  useEffect(() => {
    const timer = isCopied && setTimeout(setCopied, CONFIRMATION_MS, false);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copy() {
    await navigator.clipboard.writeText(value);
    setCopied(true);
  }

  return (
    <Button
      icon={isCopied ? 'check' : 'content-copy'}
      aria-label={`Copy ${label} ${value}`}
      onClick={copy}
    >
      {value}
    </Button>
  );
}
