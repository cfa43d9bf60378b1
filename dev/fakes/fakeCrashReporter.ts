import type { CrashReport, CrashReporter } from '@/services/crashReporter/CrashReporter';

export interface FakeCrashReporter extends CrashReporter {
  reports: CrashReport[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: CrashReport[] = [];
  return { reports, record: (report) => void reports.push(report) };
}
