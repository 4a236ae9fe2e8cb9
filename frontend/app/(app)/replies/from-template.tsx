import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { TemplatedReply } from '../../../src/components/replies/TemplatedReply';
import { useTemplateReply } from '../../../src/hooks/replies/useTemplateReply';

export default function TemplateReplyRoute(): ReactNode {
  const [reply, setReply] = useTemplateReply();
  return reply ? (
    <TemplatedReply value={reply} onChange={setReply} />
  ) : (
    <Redirect href="/replies" />
  );
}
