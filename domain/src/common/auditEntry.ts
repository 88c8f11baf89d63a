export type AuditValue = Record<string, string | number | boolean | null>;

export interface AuditEntry {
  id: string;
  documentPath: string;
  authorId: string;
  createdAt: number;
  previousValue: AuditValue | null;
  newValue: AuditValue | null;
  reason: string | null;
}
