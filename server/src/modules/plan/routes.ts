import { Router } from 'express';
import { HttpProblem } from '../../http/problem.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import type { Language } from '../../language.js';
import type {
  PlannerFailure,
  PlanResult,
  RefreshResult,
} from '../../routing/itinerary/types.js';
import type { AlertService } from '../alerts/types.js';
import type { Leg } from './legSchema.js';
import {
  type Itinerary,
  itineraryPathSchema,
  type PlanQuery,
  planQuerySchema,
} from './schemas.js';

/** Runs the planner on the current dataset and live feeds. */
export interface AsyncPlanner {
  planTrip(query: PlanQuery): Promise<PlanResult>;
  refreshItinerary(id: string): Promise<RefreshResult>;
}

interface PlanDependencies {
  planner: AsyncPlanner;
  alerts: Pick<AlertService, 'listLegAlerts'>;
}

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

function createProblem({ failure }: PlannerFailure): HttpProblem {
  const { status, detail } = PROBLEMS[failure];
  return new HttpProblem(status, failure, detail);
}

export function createPlanRouter({
  planner,
  alerts,
}: PlanDependencies): Router {
  const router = Router();

  function listAlerts(leg: Leg, language: Language): Leg['alerts'] {
    if (!leg.line || !leg.trip) {
      return [];
    }

    return alerts.listLegAlerts(language, {
      lineId: leg.line.id,
      tripId: leg.trip.id,
      serviceDate: leg.trip.serviceDate,
      stopIds: [leg.from.stopId, leg.to.stopId].filter(id => id !== null),
      startAt: new Date(leg.startAt),
      endAt: new Date(leg.endAt),
    });
  }

  function attachAlerts(itinerary: Itinerary, language: Language): Itinerary {
    return {
      ...itinerary,
      legs: itinerary.legs.map(leg => ({
        ...leg,
        alerts: listAlerts(leg, language),
      })),
    };
  }

  router.get('/plan', async (request, response) => {
    const result = await planner.planTrip(planQuerySchema.parse(request.query));
    if ('failure' in result) {
      throw createProblem(result);
    }

    const language = getRequestLanguage(request);
    response.json({
      ...result,
      itineraries: result.itineraries.map(itinerary =>
        attachAlerts(itinerary, language),
      ),
    });
  });

  router.get('/itineraries/:id', async (request, response) => {
    const { id } = itineraryPathSchema.parse(request.params);
    const result = await planner.refreshItinerary(id);
    if ('failure' in result) {
      throw createProblem(result);
    }

    response.json(attachAlerts(result, getRequestLanguage(request)));
  });

  return router;
}
