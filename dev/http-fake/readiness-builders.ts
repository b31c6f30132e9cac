import type { App, Application, EligibilityEstimate, Readiness } from '@/shared/api';

export function buildEstimate(overrides?: Partial<EligibilityEstimate>): EligibilityEstimate {
  return {
    outlook: 'too_few_testers',
    testerCount: 0,
    spareTesterCount: 0,
    flaggedTesterCount: 0,
    ...overrides,
  };
}

type ReadinessOverrides = Partial<Omit<Readiness, 'facts'>> & {
  facts?: Partial<Readiness['facts']>;
};

export function buildReadiness(app: App, overrides?: ReadinessOverrides): Readiness {
  return {
    app,
    round: 1,
    dayNumber: app.dayNumber,
    estimate: app.estimate ?? buildEstimate(),
    checks: [{ kind: 'testers', status: 'pending' }],
    testers: [],
    ...overrides,
    facts: {
      fullTermTesterCount: 0,
      engagedTesterCount: 0,
      nonPlayTesterCount: 0,
      featureCount: 0,
      untriedFeatures: [],
      reportCount: 0,
      openReportCount: 0,
      noteCount: 0,
      updateCount: 0,
      fixCount: 0,
      verifiedFixCount: 0,
      ...overrides?.facts,
    },
  };
}

export function buildApplication(overrides?: Partial<Application>): Application {
  return {
    round: 1,
    currentRound: 1,
    isSnapshot: false,
    drafts: [],
    summary: 'Closed test of Fern Budget',
    ...overrides,
  };
}
