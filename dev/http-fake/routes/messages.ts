import type { Message, MessagePage, MessageSubmission } from '@/shared/api';

import { buildMessage, getCounterpart } from '../builders';
import { defineRoute, findById, paginate } from '../route';

export const messageRoutes = [
  defineRoute<MessagePage>('GET /assignments/{id}/messages', ({ data, params, query }) => {
    const assignment = findById(data.assignments, params.id);
    const messages = data.messages.filter(
      ({ assignmentId, report }) =>
        assignmentId === assignment.id && (!query.reportId || report?.id === query.reportId),
    );
    return {
      ...paginate(messages, query),
      thread: { app: assignment.app, counterpart: getCounterpart(assignment), isClosed: false },
    };
  }),
  defineRoute<Message, MessageSubmission>(
    'POST /assignments/{id}/messages',
    ({ data, params, body }) => {
      const report = data.reports.find(({ id }) => id === body.reportId);
      const message = buildMessage(findById(data.assignments, params.id), {
        clientId: body.id,
        text: body.text,
        isOwn: true,
        report: report && { id: report.id, title: report.title },
      });
      data.messages.unshift(message);
      return message;
    },
  ),
  defineRoute<void>('POST /assignments/{id}/messages/read', ({ data, params }) => {
    for (const message of data.messages) {
      if (message.assignmentId === params.id) message.isUnread = false;
    }
  }),
];
