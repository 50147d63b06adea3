// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import type { Client, Options as Options2, TDataShape } from './client';
import { client } from './client.gen';
import type { CreateInviteData, CreateInviteResponses, CreatePersonData, CreatePersonResponses, CreateRecipeData, CreateRecipeResponses, DeleteAccountData, DeleteAccountResponses, DeletePersonData, DeletePersonResponses, DeleteRecipeData, DeleteRecipeResponses, GetAccountData, GetAccountResponses, GetAiUsageData, GetAiUsageResponses, GetConfigData, GetConfigResponses, GetFoodIndexData, GetFoodIndexResponses, GetHealthData, GetHealthResponses, GetHouseholdData, GetHouseholdResponses, GetPeopleData, GetPeopleResponses, GetRecipeData, GetRecipeResponses, GetRecipesData, GetRecipesResponses, GetRecipeVersionsData, GetRecipeVersionsResponses, GetSubscriptionData, GetSubscriptionResponses, JoinHouseholdData, JoinHouseholdResponses, LeaveHouseholdData, LeaveHouseholdResponses, MatchProductsData, MatchProductsResponses, ParseTextData, ParseTextResponses, PreviewInviteData, PreviewInviteResponses, RemoveMemberData, RemoveMemberResponses, ReplaceDishData, ReplaceDishResponses, RequestSignInCodeData, RequestSignInCodeResponses, RestoreRecipeVersionData, RestoreRecipeVersionResponses, ReviewDishData, ReviewDishResponses, RevokeInvitesData, RevokeInvitesResponses, SearchBranchesData, SearchBranchesResponses, SearchProductsData, SearchProductsResponses, SetAiConsentData, SetAiConsentResponses, SetRecipeSharingData, SetRecipeSharingResponses, SignOutData, SignOutResponses, SubmitReceiptData, SubmitReceiptResponses, UpdateAccountData, UpdateAccountResponses, UpdateHouseholdData, UpdateHouseholdResponses, UpdatePersonData, UpdatePersonResponses, UpdateRecipeData, UpdateRecipeResponses, VerifySignInCodeData, VerifySignInCodeResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

export const parseText = <ThrowOnError extends boolean = true>(options: Options<ParseTextData, ThrowOnError>) => (options.client ?? client).post<ParseTextResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/ai/parse',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const replaceDish = <ThrowOnError extends boolean = true>(options: Options<ReplaceDishData, ThrowOnError>) => (options.client ?? client).post<ReplaceDishResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/ai/replace-dish',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getAiUsage = <ThrowOnError extends boolean = true>(options?: Options<GetAiUsageData, ThrowOnError>) => (options?.client ?? client).get<GetAiUsageResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/ai/usage',
    ...options
});

export const reviewDish = <ThrowOnError extends boolean = true>(options: Options<ReviewDishData, ThrowOnError>) => (options.client ?? client).post<ReviewDishResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/dishes/review',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getHousehold = <ThrowOnError extends boolean = true>(options?: Options<GetHouseholdData, ThrowOnError>) => (options?.client ?? client).get<GetHouseholdResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/household',
    ...options
});

export const updateHousehold = <ThrowOnError extends boolean = true>(options: Options<UpdateHouseholdData, ThrowOnError>) => (options.client ?? client).patch<UpdateHouseholdResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/household',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const leaveHousehold = <ThrowOnError extends boolean = true>(options?: Options<LeaveHouseholdData, ThrowOnError>) => (options?.client ?? client).post<LeaveHouseholdResponses, unknown, ThrowOnError>({ url: '/household/leave', ...options });

export const removeMember = <ThrowOnError extends boolean = true>(options: Options<RemoveMemberData, ThrowOnError>) => (options.client ?? client).delete<RemoveMemberResponses, unknown, ThrowOnError>({ url: '/household/members/{id}', ...options });

export const revokeInvites = <ThrowOnError extends boolean = true>(options?: Options<RevokeInvitesData, ThrowOnError>) => (options?.client ?? client).delete<RevokeInvitesResponses, unknown, ThrowOnError>({ url: '/invites', ...options });

export const createInvite = <ThrowOnError extends boolean = true>(options?: Options<CreateInviteData, ThrowOnError>) => (options?.client ?? client).post<CreateInviteResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/invites',
    ...options
});

/**
 * Fails as joining would, but changes nothing.
 */
export const previewInvite = <ThrowOnError extends boolean = true>(options: Options<PreviewInviteData, ThrowOnError>) => (options.client ?? client).get<PreviewInviteResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/invites/{token}',
    ...options
});

export const joinHousehold = <ThrowOnError extends boolean = true>(options: Options<JoinHouseholdData, ThrowOnError>) => (options.client ?? client).post<JoinHouseholdResponses, unknown, ThrowOnError>({
    url: '/invites/{token}/join',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getPeople = <ThrowOnError extends boolean = true>(options?: Options<GetPeopleData, ThrowOnError>) => (options?.client ?? client).get<GetPeopleResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/people',
    ...options
});

export const createPerson = <ThrowOnError extends boolean = true>(options: Options<CreatePersonData, ThrowOnError>) => (options.client ?? client).post<CreatePersonResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/people',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deletePerson = <ThrowOnError extends boolean = true>(options: Options<DeletePersonData, ThrowOnError>) => (options.client ?? client).delete<DeletePersonResponses, unknown, ThrowOnError>({ url: '/people/{id}', ...options });

export const updatePerson = <ThrowOnError extends boolean = true>(options: Options<UpdatePersonData, ThrowOnError>) => (options.client ?? client).put<UpdatePersonResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/people/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const requestSignInCode = <ThrowOnError extends boolean = true>(options: Options<RequestSignInCodeData, ThrowOnError>) => (options.client ?? client).post<RequestSignInCodeResponses, unknown, ThrowOnError>({
    url: '/auth/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const verifySignInCode = <ThrowOnError extends boolean = true>(options: Options<VerifySignInCodeData, ThrowOnError>) => (options.client ?? client).post<VerifySignInCodeResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const signOut = <ThrowOnError extends boolean = true>(options?: Options<SignOutData, ThrowOnError>) => (options?.client ?? client).post<SignOutResponses, unknown, ThrowOnError>({ url: '/auth/sign-out', ...options });

export const deleteAccount = <ThrowOnError extends boolean = true>(options?: Options<DeleteAccountData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAccountResponses, unknown, ThrowOnError>({ url: '/me', ...options });

/**
 * Also extends the session, so an app that is in use stays signed in.
 */
export const getAccount = <ThrowOnError extends boolean = true>(options?: Options<GetAccountData, ThrowOnError>) => (options?.client ?? client).get<GetAccountResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/me',
    ...options
});

export const updateAccount = <ThrowOnError extends boolean = true>(options: Options<UpdateAccountData, ThrowOnError>) => (options.client ?? client).patch<UpdateAccountResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const setAiConsent = <ThrowOnError extends boolean = true>(options: Options<SetAiConsentData, ThrowOnError>) => (options.client ?? client).put<SetAiConsentResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/me/ai-consent',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getSubscription = <ThrowOnError extends boolean = true>(options?: Options<GetSubscriptionData, ThrowOnError>) => (options?.client ?? client).get<GetSubscriptionResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/subscription',
    ...options
});

export const submitReceipt = <ThrowOnError extends boolean = true>(options: Options<SubmitReceiptData, ThrowOnError>) => (options.client ?? client).post<SubmitReceiptResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/subscription/receipts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Returns what the app needs offline for suggestions, aisles and avoidance prompts.
 */
export const getFoodIndex = <ThrowOnError extends boolean = true>(options?: Options<GetFoodIndexData, ThrowOnError>) => (options?.client ?? client).get<GetFoodIndexResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/foods/index',
    ...options
});

/**
 * Responds with 503 while the database is unreachable.
 */
export const getHealth = <ThrowOnError extends boolean = true>(options?: Options<GetHealthData, ThrowOnError>) => (options?.client ?? client).get<GetHealthResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/health',
    ...options
});

/**
 * Returns the products at a branch that are the item.
 */
export const matchProducts = <ThrowOnError extends boolean = true>(options: Options<MatchProductsData, ThrowOnError>) => (options.client ?? client).post<MatchProductsResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/match',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Searches all products of a branch, including conflicting and unavailable ones.
 */
export const searchProducts = <ThrowOnError extends boolean = true>(options: Options<SearchProductsData, ThrowOnError>) => (options.client ?? client).post<SearchProductsResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/products/search',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getRecipes = <ThrowOnError extends boolean = true>(options?: Options<GetRecipesData, ThrowOnError>) => (options?.client ?? client).get<GetRecipesResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes',
    ...options
});

export const createRecipe = <ThrowOnError extends boolean = true>(options: Options<CreateRecipeData, ThrowOnError>) => (options.client ?? client).post<CreateRecipeResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteRecipe = <ThrowOnError extends boolean = true>(options: Options<DeleteRecipeData, ThrowOnError>) => (options.client ?? client).delete<DeleteRecipeResponses, unknown, ThrowOnError>({ url: '/recipes/{id}', ...options });

export const getRecipe = <ThrowOnError extends boolean = true>(options: Options<GetRecipeData, ThrowOnError>) => (options.client ?? client).get<GetRecipeResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes/{id}',
    ...options
});

export const updateRecipe = <ThrowOnError extends boolean = true>(options: Options<UpdateRecipeData, ThrowOnError>) => (options.client ?? client).put<UpdateRecipeResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const setRecipeSharing = <ThrowOnError extends boolean = true>(options: Options<SetRecipeSharingData, ThrowOnError>) => (options.client ?? client).put<SetRecipeSharingResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes/{id}/sharing',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getRecipeVersions = <ThrowOnError extends boolean = true>(options: Options<GetRecipeVersionsData, ThrowOnError>) => (options.client ?? client).get<GetRecipeVersionsResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes/{id}/versions',
    ...options
});

export const restoreRecipeVersion = <ThrowOnError extends boolean = true>(options: Options<RestoreRecipeVersionData, ThrowOnError>) => (options.client ?? client).post<RestoreRecipeVersionResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes/{id}/versions/{version}/restore',
    ...options
});

/**
 * Returns branches ordered by region, chain and name.
 */
export const searchBranches = <ThrowOnError extends boolean = true>(options?: Options<SearchBranchesData, ThrowOnError>) => (options?.client ?? client).get<SearchBranchesResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/branches',
    ...options
});

export const getConfig = <ThrowOnError extends boolean = true>(options?: Options<GetConfigData, ThrowOnError>) => (options?.client ?? client).get<GetConfigResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/config',
    ...options
});
