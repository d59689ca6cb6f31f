import { randomUUID } from 'node:crypto';

import type { Category, Schemas } from '@/api/types';

import { requireById, requireFound, requireMember, requireOrganizer } from '../access';
import { type Handlers, HttpError, type RequestContext } from '../routes';
import type { FakeLeague, FakeState } from '../state';
import { findByName, sortByName } from './names';

export function findOrCreateCategory(league: FakeLeague, name: string): Category {
  const existingCategory = findByName(league.categories, name);
  if (existingCategory) return existingCategory;
  const category = { id: randomUUID(), name: name.trim() };
  league.categories.push(category);
  return category;
}

function countCoupons(state: FakeState, category: Category): number {
  return state.coupons.filter((coupon) => coupon.category === category).length;
}

export function listCategories(
  state: FakeState,
  league: FakeLeague,
): Schemas['CategoryListItem'][] {
  return sortByName(league.categories).map((category) => ({
    ...category,
    couponCount: countCoupons(state, category),
  }));
}

function requireManagedCategory(
  context: RequestContext,
  categoryId: string,
): { league: FakeLeague; category: Category } {
  const league = requireFound(
    context.state.leagues.find(({ categories }) => categories.some(({ id }) => id === categoryId)),
  );
  requireOrganizer(context, league.id);
  return { league, category: requireById(league.categories, categoryId) };
}

function checkUniqueName(league: FakeLeague, name: string, renamedCategory?: Category): void {
  const category = findByName(league.categories, name);
  if (category && category !== renamedCategory)
    throw new HttpError(409, 'duplicate_category', 'name');
}

export const categoryHandlers: Handlers = {
  'GET /categories': (request) =>
    listCategories(request.state, requireMember(request, request.params.leagueId).league),

  'POST /categories': (request) => {
    const { league } = requireOrganizer(request, request.body.leagueId);
    checkUniqueName(league, request.body.name);
    return findOrCreateCategory(league, request.body.name);
  },

  'PATCH /categories/{id}': (request) => {
    const { league, category } = requireManagedCategory(request, request.params.id);
    checkUniqueName(league, request.body.name, category);
    return Object.assign(category, request.body);
  },

  'DELETE /categories/{id}': (request) => {
    const { league, category } = requireManagedCategory(request, request.params.id);
    if (countCoupons(request.state, category) > 0) throw new HttpError(409, 'category_in_use');
    league.categories = league.categories.filter((other) => other !== category);
  },
};
