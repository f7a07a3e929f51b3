import type { ReactElement } from 'react';
import { formatCount } from '../utils/text';
import { Notice } from './ui';

export default function MalformedDocumentsNotice({
  count,
}: {
  count: number;
}): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      variant="warning"
      title={`${formatCount(count, 'record')} couldn’t be read`}
      message="Some work may be missing here. Ask the office to check the dashboard."
    />
  );
}
