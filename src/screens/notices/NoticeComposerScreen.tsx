import type { ReactNode } from 'react';
import { StaffComposer } from '../../components/notices/StaffComposer';
import { TeacherComposer } from '../../components/notices/TeacherComposer';
import { useProfile } from '../../contexts/ProfileContext';

export function NoticeComposerScreen(): ReactNode {
  const { role } = useProfile();
  return role === 'staff' ? <StaffComposer /> : <TeacherComposer />;
}
