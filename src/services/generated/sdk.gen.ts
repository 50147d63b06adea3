// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

import type { Client, Options as Options2, TDataShape } from './client';
import { client } from './client.gen';
import type { ApplyOperationsData, ApplyOperationsResponses, ChangeRecipeData, ChangeRecipeResponses, CreateCartRunData, CreateCartRunResponses, CreateInviteData, CreateInviteResponses, CreateListData, CreateListResponses, CreatePersonData, CreatePersonResponses, CreateRecipeData, CreateRecipeResponses, DeleteAccountData, DeleteAccountResponses, DeleteListData, DeleteListResponses, DeletePersonData, DeletePersonResponses, DeleteRecipeData, DeleteRecipeResponses, ExtractRecipeData, ExtractRecipeResponses, FailCartRunData, FailCartRunResponses, GetAccountData, GetAccountResponses, GetAisleOrdersData, GetAisleOrdersResponses, GetAiUsageData, GetAiUsageResponses, GetCartProfilesData, GetCartProfilesResponses, GetCartRunData, GetCartRunResponses, GetConfigData, GetConfigResponses, GetFoodIndexData, GetFoodIndexResponses, GetHealthData, GetHealthResponses, GetHouseholdData, GetHouseholdResponses, GetListData, GetListResponses, GetListsData, GetListsResponses, GetPastItemsData, GetPastItemsResponses, GetPeopleData, GetPeopleResponses, GetRecipeData, GetRecipeResponses, GetRecipesData, GetRecipesResponses, GetRecipeVersionsData, GetRecipeVersionsResponses, GetStoreSetData, GetStoreSetResponses, GetSubscriptionData, GetSubscriptionResponses, JoinHouseholdData, JoinHouseholdResponses, LearnAisleOrderData, LearnAisleOrderResponses, LeaveHouseholdData, LeaveHouseholdResponses, MatchProductsData, MatchProductsResponses, ParseTextData, ParseTextResponses, PreviewInviteData, PreviewInviteResponses, PreviewItemsData, PreviewItemsResponses, PriceListData, PriceListResponses, ReadRecipePhotoTextData, ReadRecipePhotoTextResponses, ReadRecipeTextData, ReadRecipeTextResponses, RemoveMemberData, RemoveMemberResponses, ReplaceDishData, ReplaceDishResponses, RequestSignInCodeData, RequestSignInCodeResponses, ResetAisleOrderData, ResetAisleOrderResponses, RestoreRecipeVersionData, RestoreRecipeVersionResponses, ReviewDishData, ReviewDishResponses, RevokeInvitesData, RevokeInvitesResponses, SaveAisleOrderData, SaveAisleOrderResponses, SaveStoreSetData, SaveStoreSetResponses, SearchBranchesData, SearchBranchesResponses, SearchProductsData, SearchProductsResponses, SetAiConsentData, SetAiConsentResponses, SetCartRunStateData, SetCartRunStateResponses, SetRecipeSharingData, SetRecipeSharingResponses, SignOutData, SignOutResponses, SubmitReceiptData, SubmitReceiptResponses, UpdateAccountData, UpdateAccountResponses, UpdateHouseholdData, UpdateHouseholdResponses, UpdateListData, UpdateListResponses, UpdatePersonData, UpdatePersonResponses, UpdateRecipeData, UpdateRecipeResponses, VerifyCartRunData, VerifyCartRunResponses, VerifySignInCodeData, VerifySignInCodeResponses } from './types.gen';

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

export const getAisleOrders = <ThrowOnError extends boolean = true>(options?: Options<GetAisleOrdersData, ThrowOnError>) => (options?.client ?? client).get<GetAisleOrdersResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/aisle-orders',
    ...options
});

/**
 * Returns the branch to the default order, which shops then change again.
 */
export const resetAisleOrder = <ThrowOnError extends boolean = true>(options: Options<ResetAisleOrderData, ThrowOnError>) => (options.client ?? client).delete<ResetAisleOrderResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/aisle-orders/{branchId}',
    ...options
});

/**
 * Arranges the branch's aisles by hand.
 */
export const saveAisleOrder = <ThrowOnError extends boolean = true>(options: Options<SaveAisleOrderData, ThrowOnError>) => (options.client ?? client).put<SaveAisleOrderResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/aisle-orders/{branchId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Learns from a finished shop. `aisles` holds the aisle of each row, in the order in which they were checked.
 */
export const learnAisleOrder = <ThrowOnError extends boolean = true>(options: Options<LearnAisleOrderData, ThrowOnError>) => (options.client ?? client).post<LearnAisleOrderResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/aisle-orders/{branchId}/shops',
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
 * Cart fill is not available at a chain that is absent.
 */
export const getCartProfiles = <ThrowOnError extends boolean = true>(options?: Options<GetCartProfilesData, ThrowOnError>) => (options?.client ?? client).get<GetCartProfilesResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/cart-profiles',
    ...options
});

/**
 * Prices the list and records what the cart should hold. Only the caller can read the run.
 */
export const createCartRun = <ThrowOnError extends boolean = true>(options: Options<CreateCartRunData, ThrowOnError>) => (options.client ?? client).post<CreateCartRunResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/cart-runs',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getCartRun = <ThrowOnError extends boolean = true>(options: Options<GetCartRunData, ThrowOnError>) => (options.client ?? client).get<GetCartRunResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/cart-runs/{id}',
    ...options
});

export const setCartRunState = <ThrowOnError extends boolean = true>(options: Options<SetCartRunStateData, ThrowOnError>) => (options.client ?? client).put<SetCartRunStateResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/cart-runs/{id}/state',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const failCartRun = <ThrowOnError extends boolean = true>(options: Options<FailCartRunData, ThrowOnError>) => (options.client ?? client).put<FailCartRunResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/cart-runs/{id}/failure',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Ends a run in the state `verifying` as `matched` or `mismatch`.
 */
export const verifyCartRun = <ThrowOnError extends boolean = true>(options: Options<VerifyCartRunData, ThrowOnError>) => (options.client ?? client).put<VerifyCartRunResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/cart-runs/{id}/verification',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Prices the list at each of its branches. A branch that failed is tried again.
 */
export const priceList = <ThrowOnError extends boolean = true>(options: Options<PriceListData, ThrowOnError>) => (options.client ?? client).post<PriceListResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/price',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Returns the match of each proposed item, and the row that it would join. Saves nothing.
 */
export const previewItems = <ThrowOnError extends boolean = true>(options: Options<PreviewItemsData, ThrowOnError>) => (options.client ?? client).post<PreviewItemsResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/lists/{id}/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getLists = <ThrowOnError extends boolean = true>(options?: Options<GetListsData, ThrowOnError>) => (options?.client ?? client).get<GetListsResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/lists',
    ...options
});

/**
 * Repeating the request changes nothing.
 */
export const createList = <ThrowOnError extends boolean = true>(options: Options<CreateListData, ThrowOnError>) => (options.client ?? client).post<CreateListResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/lists',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteList = <ThrowOnError extends boolean = true>(options: Options<DeleteListData, ThrowOnError>) => (options.client ?? client).delete<DeleteListResponses, unknown, ThrowOnError>({ url: '/lists/{id}', ...options });

/**
 * Returns the items changed after version `since`, removed ones included. Without it, returns the whole list.
 */
export const getList = <ThrowOnError extends boolean = true>(options: Options<GetListData, ThrowOnError>) => (options.client ?? client).get<GetListResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/lists/{id}',
    ...options
});

export const updateList = <ThrowOnError extends boolean = true>(options: Options<UpdateListData, ThrowOnError>) => (options.client ?? client).patch<UpdateListResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/lists/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Applies the operations in order. The response holds every item that they name, changed or not.
 */
export const applyOperations = <ThrowOnError extends boolean = true>(options: Options<ApplyOperationsData, ThrowOnError>) => (options.client ?? client).post<ApplyOperationsResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/lists/{id}/operations',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Returns the foods on the user's readable lists in the past year, most often checked first.
 */
export const getPastItems = <ThrowOnError extends boolean = true>(options?: Options<GetPastItemsData, ThrowOnError>) => (options?.client ?? client).get<GetPastItemsResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/past-items',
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

export const extractRecipe = <ThrowOnError extends boolean = true>(options: Options<ExtractRecipeData, ThrowOnError>) => (options.client ?? client).post<ExtractRecipeResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/recipes/extract',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const readRecipeText = <ThrowOnError extends boolean = true>(options: Options<ReadRecipeTextData, ThrowOnError>) => (options.client ?? client).post<ReadRecipeTextResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/ai/recipe-text',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const readRecipePhotoText = <ThrowOnError extends boolean = true>(options: Options<ReadRecipePhotoTextData, ThrowOnError>) => (options.client ?? client).post<ReadRecipePhotoTextResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/ai/recipe-photo-text',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const changeRecipe = <ThrowOnError extends boolean = true>(options: Options<ChangeRecipeData, ThrowOnError>) => (options.client ?? client).post<ChangeRecipeResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/ai/recipe-change',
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
 * Returns the branches at which the account's lists are priced, unless they have their own.
 */
export const getStoreSet = <ThrowOnError extends boolean = true>(options?: Options<GetStoreSetData, ThrowOnError>) => (options?.client ?? client).get<GetStoreSetResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/store-set',
    ...options
});

export const saveStoreSet = <ThrowOnError extends boolean = true>(options: Options<SaveStoreSetData, ThrowOnError>) => (options.client ?? client).put<SaveStoreSetResponses, unknown, ThrowOnError>({
    responseType: 'json',
    url: '/store-set',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});
