import { router } from 'expo-router';
import { useStoredReplyForm } from './useReplyForm';

/** Returns the function that opens the reply form with a review as the buyer's text. */
export function useStartReply(): (review: { text: string; title?: string }) => void {
  const [, setForm] = useStoredReplyForm();
  return ({ title, text }) => {
    setForm({ message: [title, text].filter(Boolean).join('\n'), source: 'review' });
    router.push('/replies');
  };
}
