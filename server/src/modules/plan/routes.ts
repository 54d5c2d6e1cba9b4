import { type Request, type Response, Router } from 'express';
import { isGzipAccepted, sendJsonBody } from '../../http/jsonBody.js';
import { HttpProblem } from '../../http/problem.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import type { PlannerFailure } from '../../routing/itinerary/types.js';
import type {
  PlanResponse,
  ResponseFormat,
} from '../../runtime/planResponse.js';
import type { PlannerPool } from '../../runtime/plannerPool.js';
import {
  itineraryPathSchema,
  itineraryQuerySchema,
  planQuerySchema,
} from './schemas.js';

const PROBLEMS: Record<
  PlannerFailure['failure'],
  { status: number; detail: string }
> = {
  outside_service_area: {
    status: 422,
    detail:
      'The origin or the destination is more than 5 km outside the territory',
  },
  invalid_cursor: {
    status: 400,
    detail: 'cursor must be the earlierCursor or laterCursor of a response',
  },
  invalid_itinerary_id: {
    status: 400,
    detail: 'id must be the id of an itinerary from GET /plan',
  },
  itinerary_not_found: {
    status: 404,
    detail:
      'A trip, stop or street of this itinerary is not in the active dataset',
  },
};

function getResponseFormat(request: Request): ResponseFormat {
  return {
    language: getRequestLanguage(request),
    isGzipped: isGzipAccepted(request),
  };
}

function sendResult(response: Response, result: PlanResponse): void {
  if ('failure' in result) {
    const { status, detail } = PROBLEMS[result.failure];
    throw new HttpProblem(
      status,
      result.failure,
      detail,
      undefined,
      result.field,
    );
  }

  sendJsonBody(response, result);
}

export function createPlanRouter(getPlanner: () => PlannerPool): Router {
  const router = Router();

  router.get('/plan', async (request, response) => {
    const query = planQuerySchema.parse(request.query);
    const format = getResponseFormat(request);
    sendResult(response, await getPlanner().planTrip(query, format));
  });

  router.get('/itineraries/:id', async (request, response) => {
    const { id } = itineraryPathSchema.parse(request.params);
    const { pathVersion } = itineraryQuerySchema.parse(request.query);
    const format = { ...getResponseFormat(request), pathVersion };
    sendResult(response, await getPlanner().refreshItinerary(id, format));
  });

  return router;
}
