import Joi from 'joi';

import type { NewsItem, Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { addDays, getLondonDateTime, type LondonDateTime } from '../../../utils/dates';
import { createOptionalTextSchema, MAX_DESCRIPTION_LENGTH } from '../shared/fieldSchemas';

const DEFAULT_WINDOW_DAYS = 7;

/** `activeFrom` and `activeTo` hold dates, so that the server's errors show beside them. */
interface NewsValues {
  title: string;
  body: string;
  activeFrom: string;
  activeFromTime: string;
  activeTo: string;
  activeToTime: string;
}

export function createNewsValues(now: LondonDateTime): NewsValues {
  return {
    title: '',
    body: '',
    activeFrom: now.date,
    activeFromTime: now.time,
    activeTo: addDays(now.date, DEFAULT_WINDOW_DAYS),
    activeToTime: now.time,
  };
}

export function toNewsValues({ title, body, activeFrom, activeTo }: NewsItem): NewsValues {
  const [start, end] = [getLondonDateTime(activeFrom), getLondonDateTime(activeTo)];
  return {
    title,
    body,
    activeFrom: start.date,
    activeFromTime: start.time,
    activeTo: end.date,
    activeToTime: end.time,
  };
}

/** Sends London wall-clock times, which the server converts to instants. */
export function toNewsInput(values: NewsValues): Schemas['NewsCreate'] {
  return {
    title: values.title,
    body: values.body,
    activeFrom: `${values.activeFrom}T${values.activeFromTime}`,
    activeTo: `${values.activeTo}T${values.activeToTime}`,
  };
}

export function createNewsSchema() {
  return Joi.object<NewsValues>({
    title: Joi.string().trim().max(100),
    body: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    activeTo: Joi.string().custom((date: string, { state, message }) => {
      const { activeFrom, activeTo } = toNewsInput(state.ancestors[0]);
      return activeTo < activeFrom
        ? message({ custom: i18n.t('editor.news.endBeforeStart') })
        : date;
    }),
  }).unknown();
}
