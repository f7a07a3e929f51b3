import type { ReactElement, ReactNode } from 'react';
import { Card, SectionHeader, Text } from '../../../components/ui';

interface NotesSectionProps {
  title: string;
  detail?: string;
  notes: string;
  children?: ReactNode;
}

/** The notes are selectable, so that the worker can copy those that could not be sent. */
export default function NotesSection({
  title,
  detail,
  notes,
  children,
}: NotesSectionProps): ReactElement {
  const text = notes.trim();
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <Card>
        {text ? <Text selectable>{text}</Text> : null}
        {children}
      </Card>
    </>
  );
}
