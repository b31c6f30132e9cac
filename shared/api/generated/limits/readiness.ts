/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * A count below `testerCount` asks the testers to recheck their opt-in, at most once in 24 hours. 409 `app_archived`.
 * @summary Record the tester count that Play Console shows
 */
export const recordConsoleCountBodyTesterCountMin = 0;
export const recordConsoleCountBodyTesterCountMax = 99999;



export const RecordConsoleCountBody = zod.object({
  "testerCount": zod.int().min(recordConsoleCountBodyTesterCountMin).max(recordConsoleCountBodyTesterCountMax)
})

/**
 * For a completed app, or while `isPreviousOutcomePending`. A repeat changes nothing. 409 `app_not_completed`, `already_approved`, `app_archived`.
 * @summary Record Google's answer to the application
 */
export const RecordOutcomeBody = zod.object({
  "outcome": zod.enum(['approved', 'rejected'])
})

/**
 * @summary The features that the owner asks testers to try
 */
export const GetTestPlanParams = zod.object({
  "id": zod.uuid()
})

export const getTestPlanResponseFeaturesMax = 20;



export const GetTestPlanResponse = zod.object({
  "features": zod.array(zod.object({
  "id": zod.uuid(),
  "title": zod.string(),
  "testerCount": zod.int().describe('The testers who ticked it in this round.')
})).max(getTestPlanResponseFeaturesMax)
})

/**
 * 409 `test_plan_full`, `app_archived`.
 * @summary Add or rename a feature
 */
export const saveFeatureBodyTitleMax = 80;



export const SaveFeatureBody = zod.object({
  "title": zod.string().max(saveFeatureBodyTitleMax)
})

/**
 * @summary Testers' notes on the features, newest first
 */
export const listFeatureNotesQueryCursorMax = 512;

export const listFeatureNotesQueryLimitDefault = 20;
export const listFeatureNotesQueryLimitMin = 1;
export const listFeatureNotesQueryLimitMax = 100;



export const ListFeatureNotesQueryParams = zod.object({
  "cursor": zod.string().max(listFeatureNotesQueryCursorMax).optional(),
  "limit": zod.int().min(listFeatureNotesQueryLimitMin).max(listFeatureNotesQueryLimitMax).default(listFeatureNotesQueryLimitDefault)
})

/**
 * @summary The version codes seen in testers' Sessions, highest first
 */
export const listReleasesQueryCursorMax = 512;

export const listReleasesQueryLimitDefault = 20;
export const listReleasesQueryLimitMin = 1;
export const listReleasesQueryLimitMax = 100;



export const ListReleasesQueryParams = zod.object({
  "cursor": zod.string().max(listReleasesQueryCursorMax).optional(),
  "limit": zod.int().min(listReleasesQueryLimitMin).max(listReleasesQueryLimitMax).default(listReleasesQueryLimitDefault)
})

/**
 * 404 for a version code that no Session reported. 409 `app_archived`.
 * @summary Replace the notes of a release
 */
export const saveReleaseNotesBodyNotesMax = 500;



export const SaveReleaseNotesBody = zod.object({
  "notes": zod.string().max(saveReleaseNotesBodyNotesMax).describe('Empty removes them.')
})

/**
 * @summary Drafts for Google's production form, and a summary of the test
 */
export const getApplicationQueryRoundMin = 1;
export const getApplicationQueryRoundMax = 10000;



export const GetApplicationQueryParams = zod.object({
  "round": zod.int().min(getApplicationQueryRoundMin).max(getApplicationQueryRoundMax).optional().describe('The default is the current round.')
})

/**
 * 409 `app_archived`.
 * @summary Replace the owner's own answer in the current round
 */
export const saveApplicationAnswerBodyAnswerMax = 300;



export const SaveApplicationAnswerBody = zod.object({
  "answer": zod.string().max(saveApplicationAnswerBodyAnswerMax).describe('Empty removes it.')
})

/**
 * A repeat on the same day replaces the note. 409 `assignment_not_active`.
 * @summary Record that the tester tried a feature
 */
export const TickFeatureQueryParams = zod.object({
  "changedAt": zod.iso.datetime({"offset":true}).optional().describe('When the tester made the change, which decides its day. The default is now. A time in the future counts as now.')
})

export const tickFeatureBodyNoteMax = 500;



export const TickFeatureBody = zod.object({
  "note": zod.string().max(tickFeatureBodyNoteMax).optional()
})

/**
 * 409 `assignment_not_active`.
 * @summary Remove a day's tick and its note
 */
export const UntickFeatureQueryParams = zod.object({
  "changedAt": zod.iso.datetime({"offset":true}).optional().describe('When the tester made the change, which decides its day. The default is now. A time in the future counts as now.')
})

