// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck

export type ClientOptions = {
    baseURL: string;
};

export type ParseTextDto = {
    /**
     * Up to 20,000 characters. Longer text is refused with the code `textTooLong`.
     */
    text: string;
};

export type Aisle = 'produce' | 'bakery' | 'deli' | 'meat-fish' | 'dairy-eggs' | 'pasta-rice' | 'canned' | 'sauces-oils' | 'herbs-spices' | 'baking' | 'breakfast' | 'snacks' | 'drinks' | 'alcohol' | 'frozen' | 'household' | 'health-beauty' | 'baby' | 'pet' | 'other';

export type DishSource = 'recipe' | 'library' | 'languageModel';

export type MealType = 'breakfast' | 'lunch' | 'dinner' | 'side' | 'snack' | 'dessert' | 'sauce' | 'drink';

export type Diet = 'vegetarian' | 'vegan' | 'pescatarian' | 'gluten-free' | 'dairy-free' | 'no-pork';

export type MealRequestDto = {
    mealType: MealType;
    diet: Diet | null;
    /**
     * The words that describe the meals: "italian", "quick".
     */
    keywords: Array<string>;
    /**
     * The foods of "no fish".
     */
    excludedFoods: Array<string>;
};

export type ConflictKind = 'allergy' | 'diet' | 'dislike';

export type ConflictDto = {
    kind: ConflictKind;
    /**
     * The allergy, diet or dislike as the household recorded it.
     */
    value: string;
    /**
     * The `displayLabel` of each person who has this restriction.
     */
    personLabels: Array<string>;
};

export type ParsedIngredientDto = {
    aisle: Aisle;
    /**
     * The person's words without the amount, with typos corrected.
     */
    name: string;
    /**
     * Null when no amount was stated.
     */
    quantity: number | null;
    /**
     * Canonical and singular, or null for a count.
     */
    unit: string | null;
    note: string | null;
    foodId: string | null;
    /**
     * Equal for items that share a row on a list.
     */
    mergeKey: string;
    /**
     * Null when the food is unknown.
     */
    illustration: string | null;
    isRecognized: boolean;
    /**
     * True only within a dish: the household probably has it, so it starts unselected.
     */
    isStaple: boolean;
    conflicts: Array<ConflictDto>;
};

export type OmittedIngredientDto = {
    aisle: Aisle;
    /**
     * The person's words without the amount, with typos corrected.
     */
    name: string;
    /**
     * Null when no amount was stated.
     */
    quantity: number | null;
    /**
     * Canonical and singular, or null for a count.
     */
    unit: string | null;
    note: string | null;
    foodId: string | null;
    /**
     * Equal for items that share a row on a list.
     */
    mergeKey: string;
    /**
     * Null when the food is unknown.
     */
    illustration: string | null;
    isRecognized: boolean;
    /**
     * True only within a dish: the household probably has it, so it starts unselected.
     */
    isStaple: boolean;
    conflicts: Array<ConflictDto>;
    /**
     * A replacement without conflicts, in the same amount. It is not among the dish's `items`.
     */
    substitute: ParsedIngredientDto | null;
};

export type ParsedDishDto = {
    source: DishSource;
    name: string;
    /**
     * The person's words when some of them were not understood, so that this dish is only the closest one.
     */
    requestedName: string | null;
    /**
     * The servings that the amounts in `items` and `omittedItems` are for.
     */
    servings: number;
    illustration: string;
    /**
     * The household recipe's id when `source` is `recipe`.
     */
    recipeId: string | null;
    /**
     * Set when the dish was proposed for a request such as "three dinners". `replaceDish` takes these values.
     */
    mealRequest: MealRequestDto | null;
    /**
     * The ingredients without conflicts. Tap water is omitted.
     */
    items: Array<ParsedIngredientDto>;
    /**
     * The ingredients that were left out because of their `conflicts`.
     */
    omittedItems: Array<OmittedIngredientDto>;
    /**
     * The ready-made product, when the same words could mean it.
     */
    alternativeItem: ParsedIngredientDto | null;
};

export type ParsedItemDto = {
    aisle: Aisle;
    /**
     * The dish, when the same words could mean cooking it.
     */
    alternativeDish: ParsedDishDto | null;
    /**
     * The person's words without the amount, with typos corrected.
     */
    name: string;
    /**
     * Null when no amount was stated.
     */
    quantity: number | null;
    /**
     * Canonical and singular, or null for a count.
     */
    unit: string | null;
    note: string | null;
    foodId: string | null;
    /**
     * Equal for items that share a row on a list.
     */
    mergeKey: string;
    /**
     * Null when the food is unknown.
     */
    illustration: string | null;
    isRecognized: boolean;
    /**
     * True only within a dish: the household probably has it, so it starts unselected.
     */
    isStaple: boolean;
    conflicts: Array<ConflictDto>;
};

export type ParseResultDto = {
    /**
     * The single items. Both arrays are empty when the text retracts everything: "milk, never mind".
     */
    items: Array<ParsedItemDto>;
    dishes: Array<ParsedDishDto>;
    /**
     * The number of requested meals for which no dish suits the household.
     */
    unplannedMealCount: number;
};

export type ReplaceDishDto = {
    mealType: MealType;
    diet?: Diet | null;
    keywords?: Array<string>;
    excludedFoods?: Array<string>;
    servings: number;
    /**
     * The names of the dishes that are shown or were already replaced.
     */
    excludedNames: Array<string>;
};

export type AiUsageMonthDto = {
    /**
     * The UTC month, as `YYYY-MM`.
     */
    month: string;
    requestCount: number;
    tokensIn: number;
    tokensOut: number;
};

export type AiUsageDto = {
    /**
     * Earlier months with any use, latest first.
     */
    previousMonths: Array<AiUsageMonthDto>;
    /**
     * False when the built-in rules do all parsing, so that no text leaves the server.
     */
    hasLanguageModel: boolean;
    /**
     * The UTC month, as `YYYY-MM`.
     */
    month: string;
    requestCount: number;
    tokensIn: number;
    tokensOut: number;
};

export type IngredientDto = {
    quantity: number | null;
    unit: string | null;
    name: string;
    note: string | null;
};

export type ReviewDishDto = {
    name: string;
    servings: number;
    ingredients: Array<IngredientDto>;
    targetServings: number;
};

export type Role = 'owner' | 'member';

export type MemberDto = {
    role: Role;
    id: string;
    displayName: string | null;
};

export type InviteDto = {
    url: string;
    expiresAt: string;
};

export type HouseholdDto = {
    id: string;
    name: string;
    defaultServings: number;
    maxMemberCount: number;
    /**
     * The owner is first.
     */
    members: Array<MemberDto>;
    /**
     * The open invite. Only the owner receives it.
     */
    invite: InviteDto | null;
};

export type UpdateHouseholdDto = {
    name?: string;
    defaultServings?: number;
};

export type InvitePreviewDto = {
    householdName: string;
    ownerName: string | null;
    memberCount: number;
    isAlreadyMember: boolean;
};

export type JoinHouseholdDto = {
    displayName?: string;
    /**
     * People of the joiner's own household whose allergies, diets and dislikes come along.
     */
    personIds?: Array<string>;
};

export type PersonDto = {
    diets: Array<Diet>;
    id: string;
    displayLabel: string;
    /**
     * Allergen ids, such as `tree-nuts`, or free text.
     */
    allergies: Array<string>;
    dislikes: Array<string>;
};

export type SavePersonDto = {
    diets: Array<Diet>;
    displayLabel: string;
    /**
     * Allergen ids, such as `tree-nuts`, or free text.
     */
    allergies: Array<string>;
    dislikes: Array<string>;
};

export type AisleOrderDto = {
    /**
     * Every aisle, once.
     */
    aisles: Array<Aisle>;
    branchId: string;
    /**
     * Arranged by hand, so shops no longer change it.
     */
    isManual: boolean;
};

export type AisleOrdersDto = {
    /**
     * The order at a branch that `orders` lacks.
     */
    defaultAisles: Array<Aisle>;
    orders: Array<AisleOrderDto>;
};

export type AisleSequenceDto = {
    /**
     * May repeat aisles. Omitted aisles keep their index.
     */
    aisles: Array<Aisle>;
};

export type RequestCodeDto = {
    email: string;
};

export type VerifyCodeDto = {
    email: string;
    code: string;
};

export type SubscriptionStatus = 'none' | 'trial' | 'active' | 'lapsed';

export type AccountDto = {
    role: Role;
    subscriptionStatus: SubscriptionStatus;
    id: string;
    email: string;
    displayName: string | null;
    householdId: string;
    hasAiConsent: boolean;
    trialEndsAt: string | null;
    /**
     * False when members can only read the household's lists and recipes.
     */
    isSharingActive: boolean;
    /**
     * The household's usual number of servings.
     */
    defaultServings: number;
};

export type SessionDto = {
    token: string;
    account: AccountDto;
};

export type UpdateAccountDto = {
    displayName: string;
};

export type AiConsentDto = {
    granted: boolean;
};

export type Plan = 'monthly' | 'yearly';

/**
 * The stores whose receipts this server can verify.
 */
export type StoreName = 'apple' | 'google';

export type SubscriptionDto = {
    status: SubscriptionStatus;
    plan: Plan | null;
    /**
     * The stores whose receipts this server can verify.
     */
    availableStores: Array<StoreName>;
    /**
     * The end of the trial or of the paid period.
     */
    expiresAt: string | null;
    willRenew: boolean;
};

export type ReceiptDto = {
    store: StoreName;
    /**
     * Apple's signed transaction or Google's purchase token.
     */
    token: string;
};

export type Chain = 'A' | 'B' | 'C';

export type CartAdapterName = 'cookieRest' | 'bearerRest' | 'bearerGraphql';

export type CartApiPathsDto = {
    session: string;
    store: string;
    items: string;
    cart: string;
};

export type CredentialSource = 'cookie' | 'localStorage';

export type CredentialLocationDto = {
    source: CredentialSource;
    name: string;
    /**
     * The request header that carries it. In `Authorization` it is sent as a bearer token.
     */
    header: string;
};

export type CartProfileDto = {
    chain: Chain;
    adapter: CartAdapterName;
    /**
     * The only origins on which the app runs its script and accepts messages.
     */
    pageOrigins: Array<string>;
    cartUrl: string;
    checkoutUrl: string;
    signInUrl: string;
    /**
     * Path prefixes on `pageOrigins` under which no script runs.
     */
    signInPaths: Array<string>;
    apiOrigin: string;
    apiPaths: CartApiPathsDto;
    credential: CredentialLocationDto;
    /**
     * The ISO 4217 code of the catalogue's prices.
     */
    currency: string;
};

export type CreateCartRunDto = {
    listId: string;
    /**
     * One of the list's branches.
     */
    branchId: string;
};

export type CartRunState = 'signingIn' | 'filling' | 'verifying' | 'matched' | 'mismatch' | 'failed';

export type PricingUnit = 'each' | 'kg';

export type UnitPriceMeasure = '100g' | 'kg' | '100ml' | 'l' | 'each';

/**
 * The allergens that `labels` declare.
 */
export type Allergen = 'gluten' | 'crustaceans' | 'eggs' | 'fish' | 'peanuts' | 'soy' | 'milk' | 'tree-nuts' | 'celery' | 'mustard' | 'sesame' | 'sulphites' | 'lupin' | 'molluscs';

export type ProductMatchDto = {
    aisle: Aisle;
    pricingUnit: PricingUnit;
    unitPriceMeasure: UnitPriceMeasure | null;
    /**
     * The allergens that `labels` declare.
     */
    allergens: Array<Allergen>;
    branchId: string;
    productId: string;
    name: string;
    /**
     * Empty when the catalogue names no brand.
     */
    brand: string;
    /**
     * The pack size as the catalogue writes it, such as "500 g". Empty when it states none apart from the name.
     */
    size: string;
    /**
     * The price of one `pricingUnit`.
     */
    priceCents: number;
    promoPriceCents: number | null;
    promoText: string | null;
    origin: string | null;
    labels: Array<string>;
    imageUrl: string | null;
    /**
     * The key of the illustration to show without `imageUrl`; null when the product is no known food.
     */
    illustration: string | null;
    /**
     * The aisle as the branch signposts it.
     */
    aisleLabel: string | null;
    /**
     * From 0 to 1.
     */
    confidence: number;
    isLowConfidence: boolean;
    /**
     * False for an out-of-stock product, which only a product search returns.
     */
    available: boolean;
    /**
     * Whole packs, or kilograms when `pricingUnit` is `kg`.
     */
    purchaseQuantity: number;
    /**
     * `purchaseQuantity` × (`promoPriceCents` ?? `priceCents`), rounded once.
     */
    lineTotalCents: number;
    /**
     * The price of one `unitPriceMeasure`; both are null when the size is unknown.
     */
    unitPriceCents: number | null;
    /**
     * The person kept or swapped to this product, on this item or an earlier one.
     */
    isSelected: boolean;
    /**
     * The branch lacks the brand or product that the person named or selected.
     */
    isSubstituted: boolean;
    /**
     * The household has an allergy and the product, which can be eaten or swallowed, has no labels.
     */
    isAllergenInformationMissing: boolean;
    /**
     * The product's conflicts with the household that the item has not accepted.
     */
    conflicts: Array<ConflictDto>;
};

export type CartLineDto = {
    /**
     * The names of the list's rows that are matched to the product.
     */
    rowNames: Array<string>;
    /**
     * Its `purchaseQuantity` and `lineTotalCents` cover all of those rows.
     */
    product: ProductMatchDto;
};

export type OmissionReason = 'notFound' | 'lowConfidence' | 'conflicting';

export type OmittedRowDto = {
    aisle: Aisle;
    reason: OmissionReason;
    rowId: string;
    name: string;
    illustration: string | null;
};

export type SkipReason = 'outOfStock' | 'existingQuantityKept';

export type SkippedLineDto = {
    reason: SkipReason;
    productId: string;
};

export type DifferenceReason = 'quantity' | 'price' | 'promotion';

export type LineDifferenceDto = {
    reasons: Array<DifferenceReason>;
    productId: string;
    /**
     * 0 when the cart lacks the product.
     */
    cartQuantity: number;
    cartTotalCents: number;
    /**
     * `cartTotalCents` minus the line's expected total.
     */
    differenceCents: number;
};

export type CartRunDto = {
    state: CartRunState;
    id: string;
    listId: string;
    branchId: string;
    /**
     * The branch's id on the chain's site.
     */
    storeId: string;
    /**
     * The total of `lines`. After verification it excludes `skippedLines`.
     */
    expectedCents: number;
    /**
     * The cart's total for the same lines. Null before verification.
     */
    cartCents: number | null;
    lines: Array<CartLineDto>;
    omittedRows: Array<OmittedRowDto>;
    skippedLines: Array<SkippedLineDto>;
    /**
     * Also listed when they cancel out and `state` is `matched`.
     */
    differences: Array<LineDifferenceDto>;
    /**
     * One sentence for each out-of-stock product, or the cause of the failure.
     */
    errors: Array<string>;
};

export type ActiveCartRunState = 'signingIn' | 'filling' | 'verifying';

export type SetCartRunStateDto = {
    state: ActiveCartRunState;
};

export type CartFailureReason = 'cancelled' | 'siteUnreachable' | 'siteError' | 'storeRefused';

export type FailCartRunDto = {
    reason: CartFailureReason;
};

export type SiteLineDto = {
    productId: string;
    /**
     * Packs, or kilograms for goods sold by weight.
     */
    quantity: number;
    totalCents: number;
    isOnPromotion: boolean;
};

export type VerifyCartRunDto = {
    siteLines: Array<SiteLineDto>;
    skippedLines: Array<SkippedLineDto>;
};

export type PriceListDto = {
    listId: string;
};

export type BranchDto = {
    chain: Chain;
    id: string;
    /**
     * The display name of `chain`.
     */
    chainName: string;
    name: string;
    region: string;
    /**
     * ISO 8601 time of the last catalogue import.
     */
    pricesUpdatedAt: string;
};

export type BranchTotalDto = {
    branch: BranchDto;
    /**
     * The sum of the line totals of the rows that the branch has.
     */
    totalCents: number;
    /**
     * The total of the rows that every priced branch has. Null unless the branches lack different rows.
     */
    commonTotalCents: number | null;
    /**
     * `totalCents` minus the cheapest branch's. Null when the branch lacks more rows than that one.
     */
    extraCents: number | null;
    missingRowIds: Array<string>;
    substitutedRowIds: Array<string>;
    lowConfidenceRowIds: Array<string>;
    /**
     * Why the branch could not be priced, safe to show. Its rows then count as missing.
     */
    failureMessage: string | null;
};

/**
 * Only `matched` counts towards a total. `unpriced`: a plain item, until the list is priced. `matching`: a later
 * delta brings the result. `conflicting`: `product.conflicts` must be accepted first. `failed`: the branch's
 * catalogue could not be read.
 */
export type MatchStatus = 'unpriced' | 'matching' | 'matched' | 'conflicting' | 'notFound' | 'failed';

export type BranchMatchDto = {
    /**
     * Only `matched` counts towards a total. `unpriced`: a plain item, until the list is priced. `matching`: a later
     * delta brings the result. `conflicting`: `product.conflicts` must be accepted first. `failed`: the branch's
     * catalogue could not be read.
     */
    status: MatchStatus;
    branchId: string;
    /**
     * Set when `status` is `matched` or `conflicting`.
     */
    product: ProductMatchDto | null;
};

export type ComparisonRowDto = {
    aisle: Aisle;
    rowId: string;
    checked: boolean;
    illustration: string | null;
    /**
     * The branches with the lowest line total. Empty when no branch is dearer.
     */
    cheapestBranchIds: Array<string>;
    name: string;
    /**
     * The sum of the amounts of the row's items. Null when none of them states an amount.
     */
    quantity: number | null;
    unit: string | null;
    /**
     * True when the row also has an item without an amount, so that it buys at least what that item would alone.
     */
    includesDefaultAmount?: boolean;
    /**
     * One entry for each of the list's branches, in their order.
     */
    matches: Array<BranchMatchDto>;
};

export type ComparisonDto = {
    listId: string;
    listName: string;
    /**
     * The list version that was priced.
     */
    version: number;
    /**
     * In the order of the list's branches. Empty when it has none.
     */
    totals: Array<BranchTotalDto>;
    /**
     * The lowest total among the branches with the fewest missing rows. Null when no row has a price.
     */
    cheapestBranchId: string | null;
    /**
     * The number of rows in `commonTotalCents`.
     */
    commonRowCount: number;
    /**
     * The confirmed rows, checked or not, in aisle order.
     */
    rows: Array<ComparisonRowDto>;
    /**
     * The number of rows left out because a conflict is unaccepted.
     */
    pendingCount: number;
    /**
     * ISO 8601 time of the oldest of the branches' catalogue imports.
     */
    pricesUpdatedAt: string | null;
};

export type ProposedItemDto = {
    text: string;
    /**
     * Null when no amount is stated. Shares its timestamp with `unit`.
     */
    quantity?: number | null;
    unit?: string | null;
    /**
     * A size in it ("6 pack", "400 g") is the contents of one `unit` when that is a container.
     */
    note?: string | null;
    /**
     * The `value` of each conflict that the person was shown and accepted, added to those already accepted.
     */
    acceptedConflicts?: Array<string>;
};

export type PreviewItemsDto = {
    /**
     * One of the list's branches. Defaults to the first.
     */
    branchId?: string;
    items: Array<ProposedItemDto>;
};

export type ExistingRowDto = {
    rowId: string;
    name: string;
    /**
     * The row's amount before the addition.
     */
    quantity: number | null;
    unit: string | null;
};

export type ItemPreviewDto = {
    /**
     * The match for the proposed amount alone. Null when the list has no branch.
     */
    match: BranchMatchDto | null;
    /**
     * The unchecked row that the item would join.
     */
    existingRow: ExistingRowDto | null;
};

export type PreviewDto = {
    /**
     * One entry for each proposed item, in their order.
     */
    items: Array<ItemPreviewDto>;
};

export type TokenDto = {
    token: string;
};

export type AuthenticateMessageDto = {
    event: 'authenticate';
    data: TokenDto;
};

export type AuthenticatedMessageDto = {
    event: 'authenticated';
};

export type PingMessageDto = {
    event: 'ping';
};

export type PongMessageDto = {
    event: 'pong';
};

export type ItemStatus = 'pending' | 'confirmed' | 'removed';

export type AvoidFlag = 'none' | 'asked' | 'keptAnyway';

export type RowDto = {
    name: string;
    /**
     * The sum of the amounts of the row's items. Null when none of them states an amount.
     */
    quantity: number | null;
    unit: string | null;
    /**
     * True when the row also has an item without an amount, so that it buys at least what that item would alone.
     */
    includesDefaultAmount?: boolean;
    /**
     * One entry for each of the list's branches, in their order.
     */
    matches: Array<BranchMatchDto>;
};

export type ListItemDto = {
    status: ItemStatus;
    avoidFlag: AvoidFlag;
    /**
     * The allergens on the labels of the products in `row.matches`.
     */
    allergens: Array<Allergen>;
    aisle: Aisle;
    id: string;
    /**
     * As the person entered it. The text of a plain item may include its amount.
     */
    text: string;
    /**
     * `text` without its amount, for display.
     */
    name: string;
    /**
     * Null when no amount is stated.
     */
    quantity: number | null;
    unit: string | null;
    note: string | null;
    /**
     * The dish or recipe that the item was added for.
     */
    dishName: string | null;
    checked: boolean;
    /**
     * The item's current conflicts with the household, accepted or not.
     */
    conflicts: Array<ConflictDto>;
    /**
     * The `value` of each accepted conflict.
     */
    acceptedConflicts: Array<string>;
    /**
     * The item has not been through the parser.
     */
    isPlain: boolean;
    foodId: string | null;
    /**
     * Equal for items of the same food.
     */
    mergeKey: string;
    /**
     * Null for an unknown food.
     */
    illustration: string | null;
    /**
     * The id of the first item of this item's row.
     */
    rowId: string;
    /**
     * Set on the first item of a row only.
     */
    row: RowDto | null;
    /**
     * A user id; null once that account is deleted.
     */
    addedBy: string | null;
    /**
     * Ascends in the order in which items reached the server.
     */
    position: number;
    /**
     * The list version at which the item last changed.
     */
    version: number;
    /**
     * ISO 8601 time of the latest edit.
     */
    updatedAt: string;
};

export type CheapestTotalDto = {
    branch: BranchDto;
    totalCents: number;
    /**
     * The number of rows that `totalCents` leaves out because the branch lacks them.
     */
    missingCount: number;
    /**
     * The list or the prices have changed since the total was computed.
     */
    isOutdated: boolean;
};

export type ListDeltaDto = {
    /**
     * `items` holds every item changed after this version. At 0, it is the whole list.
     */
    sinceVersion: number;
    items: Array<ListItemDto>;
    /**
     * ISO 8601, for correcting the client's clock.
     */
    serverTime: string;
    id: string;
    name: string;
    ownerId: string;
    isPrivate: boolean;
    /**
     * The subscription has lapsed and the reader is a member.
     */
    isReadOnly: boolean;
    /**
     * The branches at which the list is priced: its own, else its owner's defaults, else the household owner's.
     */
    branches: Array<BranchDto>;
    hasOwnBranches: boolean;
    cheapestTotal: CheapestTotalDto | null;
    version: number;
    /**
     * ISO 8601 time of the latest edit.
     */
    updatedAt: string;
};

export type ListChangedMessageDto = {
    event: 'listChanged';
    data: ListDeltaDto;
};

export type RemovedListDto = {
    id: string;
};

export type ListRemovedMessageDto = {
    event: 'listRemoved';
    data: RemovedListDto;
};

export type ChangedResourceDto = {
    resource: 'account' | 'household' | 'people' | 'recipes' | 'stores' | 'lists';
};

export type ResourceChangedMessageDto = {
    event: 'resourceChanged';
    data: ChangedResourceDto;
};

export type ListMemberDto = {
    id: string;
    displayName: string | null;
};

export type ListSummaryDto = {
    /**
     * The number of rows.
     */
    itemCount: number;
    /**
     * The number of unchecked rows.
     */
    remainingCount: number;
    /**
     * The number of rows with an unaccepted conflict.
     */
    pendingCount: number;
    /**
     * Up to four distinct illustration keys, unchecked rows first.
     */
    illustrations: Array<string>;
    /**
     * The users who can read the list.
     */
    members: Array<ListMemberDto>;
    id: string;
    name: string;
    ownerId: string;
    isPrivate: boolean;
    /**
     * The subscription has lapsed and the reader is a member.
     */
    isReadOnly: boolean;
    /**
     * The branches at which the list is priced: its own, else its owner's defaults, else the household owner's.
     */
    branches: Array<BranchDto>;
    hasOwnBranches: boolean;
    cheapestTotal: CheapestTotalDto | null;
    version: number;
    /**
     * ISO 8601 time of the latest edit.
     */
    updatedAt: string;
};

export type ListSummariesDto = {
    /**
     * Most recently edited first.
     */
    lists: Array<ListSummaryDto>;
    /**
     * ISO 8601, for correcting the client's clock.
     */
    serverTime: string;
};

export type CreateListDto = {
    /**
     * Generated by the client, so that a repeated request creates nothing.
     */
    id: string;
    name: string;
    isPrivate?: boolean;
};

export type UpdateListDto = {
    name?: string;
    /**
     * Only the list's owner can change it.
     */
    isPrivate?: boolean;
    /**
     * The list's own branches. An empty array returns it to the defaults.
     */
    branchIds?: Array<string>;
};

export type WritableItemStatus = 'confirmed' | 'removed';

export type ProductSelectionDto = {
    branchId: string;
    /**
     * Null returns the row to automatic matching.
     */
    productId: string | null;
};

export type PurchaseQuantityDto = {
    branchId: string;
    /**
     * Packs, or kilograms of a product sold by weight. Null returns to the computed quantity.
     */
    quantity: number | null;
};

export type ItemFieldsDto = {
    status?: WritableItemStatus;
    aisle?: Aisle;
    /**
     * Creates the item when `itemId` is new. A rename clears the accepted conflicts.
     */
    text?: string;
    checked?: boolean;
    dishName?: string | null;
    /**
     * Describes `text`: true when it has not been through the parser. The server then reads the amount from it.
     */
    isPlain?: boolean;
    selectedProduct?: ProductSelectionDto;
    /**
     * Applies while every item of the row has it. A new amount or another product resets it.
     */
    purchaseQuantity?: PurchaseQuantityDto;
    /**
     * Null when no amount is stated. Shares its timestamp with `unit`.
     */
    quantity?: number | null;
    unit?: string | null;
    /**
     * A size in it ("6 pack", "400 g") is the contents of one `unit` when that is a container.
     */
    note?: string | null;
    /**
     * The `value` of each conflict that the person was shown and accepted, added to those already accepted.
     */
    acceptedConflicts?: Array<string>;
};

export type OperationDto = {
    id: string;
    itemId: string;
    /**
     * ISO 8601 time of the edit, with its offset.
     */
    updatedAt: string;
    fields: ItemFieldsDto;
};

export type ApplyOperationsDto = {
    /**
     * Each is validated on its own, so that an invalid one is rejected without the others.
     */
    operations: Array<OperationDto>;
    /**
     * The list version that the client holds.
     */
    since?: number;
};

export type RejectionCode = 'invalidOperation' | 'itemNotFound' | 'listFull' | 'listReadOnly';

export type RejectedOperationDto = {
    code: RejectionCode;
    id: string;
    /**
     * Safe to show.
     */
    message: string;
};

export type OperationsResultDto = {
    /**
     * `items` holds every item changed after this version. At 0, it is the whole list.
     */
    sinceVersion: number;
    items: Array<ListItemDto>;
    /**
     * ISO 8601, for correcting the client's clock.
     */
    serverTime: string;
    id: string;
    name: string;
    ownerId: string;
    isPrivate: boolean;
    /**
     * The subscription has lapsed and the reader is a member.
     */
    isReadOnly: boolean;
    /**
     * The branches at which the list is priced: its own, else its owner's defaults, else the household owner's.
     */
    branches: Array<BranchDto>;
    hasOwnBranches: boolean;
    cheapestTotal: CheapestTotalDto | null;
    version: number;
    /**
     * ISO 8601 time of the latest edit.
     */
    updatedAt: string;
    rejectedOperations: Array<RejectedOperationDto>;
};

export type PastItemDto = {
    aisle: Aisle;
    name: string;
    quantity: number | null;
    unit: string | null;
    mergeKey: string;
    illustration: string | null;
    /**
     * How many times it was checked.
     */
    purchaseCount: number;
};

export type ChainDto = {
    id: Chain;
    name: string;
    siteUrl: string | null;
};

export type StoreConfigDto = {
    /**
     * ISO 4217 code.
     */
    currency: string;
    /**
     * BCP 47 language tag.
     */
    locale: string;
    chains: Array<ChainDto>;
};

export type MatchProductsDto = {
    branchId: string;
    /**
     * The item. It may include an amount, which `quantity` and `unit` override.
     */
    text: string;
    /**
     * The value of the row's field of this name.
     */
    includesDefaultAmount?: boolean;
    /**
     * Null when no amount is stated. Shares its timestamp with `unit`.
     */
    quantity?: number | null;
    unit?: string | null;
    /**
     * A size in it ("6 pack", "400 g") is the contents of one `unit` when that is a container.
     */
    note?: string | null;
    /**
     * The `value` of each conflict that the person was shown and accepted, added to those already accepted.
     */
    acceptedConflicts?: Array<string>;
};

export type CandidatesDto = {
    /**
     * Best first; empty when nothing is found.
     */
    candidates: Array<ProductMatchDto>;
};

export type SearchProductsDto = {
    branchId: string;
    /**
     * The item. It may include an amount, which `quantity` and `unit` override.
     */
    text: string;
    /**
     * The value of the row's field of this name.
     */
    includesDefaultAmount?: boolean;
    /**
     * Null when no amount is stated. Shares its timestamp with `unit`.
     */
    quantity?: number | null;
    unit?: string | null;
    /**
     * A size in it ("6 pack", "400 g") is the contents of one `unit` when that is a container.
     */
    note?: string | null;
    /**
     * The `value` of each conflict that the person was shown and accepted, added to those already accepted.
     */
    acceptedConflicts?: Array<string>;
    /**
     * What to search for. The other fields describe the item that a result would replace.
     */
    query: string;
};

export type FoodIndexEntryDto = {
    aisle: Aisle;
    id: string;
    name: string;
    /**
     * Regional names and other spellings.
     */
    synonyms: Array<string>;
    /**
     * Brands that stand for the food. Two brands of one food are separate rows on a list.
     */
    brands: Array<string>;
    illustration: string;
    /**
     * The conflicts of the plain food with the caller's household.
     */
    conflicts: Array<ConflictDto>;
};

export type FoodIndexDto = {
    /**
     * In the order for suggestions: the most commonly bought foods come first.
     */
    foods: Array<FoodIndexEntryDto>;
};

export type HealthDto = {
    status: string;
};

export type ExtractRecipeDto = {
    /**
     * The address that the app downloaded `html` from. The server never requests it.
     */
    url: string;
    html: string;
};

export type MarkedIngredientDto = {
    quantity: number | null;
    unit: string | null;
    name: string;
    note: string | null;
    /**
     * The household's allergies, diets and dislikes that the ingredient conflicts with.
     */
    conflicts: Array<ConflictDto>;
};

export type RecipeDraftDto = {
    /**
     * Empty when the source has no title.
     */
    name: string;
    /**
     * Null when the source has no yield.
     */
    servings: number | null;
    ingredients: Array<MarkedIngredientDto>;
    steps: Array<string>;
    illustration: string;
};

export type RecipeTextDto = {
    /**
     * A whole recipe, or the description of a dish.
     */
    text: string;
};

export type RecognizedLineDto = {
    text: string;
    x: number;
    y: number;
    width: number;
    height: number;
};

export type RecognizedPageDto = {
    lines: Array<RecognizedLineDto>;
};

export type RecipePhotoTextDto = {
    pages: Array<RecognizedPageDto>;
};

export type RecipeContentDto = {
    name: string;
    servings: number;
    ingredients: Array<IngredientDto>;
    steps: Array<string>;
};

export type RecipeChangeRequestDto = {
    recipe: RecipeContentDto;
    request: string;
};

export type ChangedRecipeDto = {
    name: string;
    servings: number;
    ingredients: Array<MarkedIngredientDto>;
    steps: Array<string>;
};

export type RecipeSourceType = 'text' | 'link' | 'photo' | 'share';

export type RecipeDto = {
    sourceType: RecipeSourceType;
    id: string;
    ownerId: string;
    name: string;
    servings: number;
    ingredients: Array<MarkedIngredientDto>;
    steps: Array<string>;
    illustration: string;
    sourceUrl: string | null;
    currentVersion: number;
    isPrivate: boolean;
    /**
     * True for a member's view of a shared recipe while the household has no subscription.
     */
    isReadOnly: boolean;
    updatedAt: string;
};

export type CreateRecipeDto = {
    sourceType: RecipeSourceType;
    /**
     * Generated by the client, so that a repeated request saves one recipe.
     */
    id: string;
    sourceUrl?: string | null;
    isPrivate?: boolean;
    name: string;
    servings: number;
    ingredients: Array<IngredientDto>;
    steps: Array<string>;
};

export type UpdateRecipeDto = {
    name: string;
    servings: number;
    ingredients: Array<IngredientDto>;
    steps: Array<string>;
    /**
     * The version that the edit started from. The answer is 409 when it is no longer current.
     */
    baseVersion: number;
    /**
     * The "Ask for a change" request that produced the content. It becomes the reason of the kept version.
     */
    changeRequest?: string;
};

export type RecipeSharingDto = {
    isPrivate: boolean;
};

export type RecipeVersionDto = {
    version: number;
    snapshot: RecipeContentDto;
    /**
     * What superseded the version, worded for display.
     */
    reason: string;
    /**
     * When the version was superseded.
     */
    createdAt: string;
};

export type StoreSetDto = {
    branches: Array<BranchDto>;
    /**
     * The account has no defaults of its own, and `branches` are the household owner's.
     */
    isInherited: boolean;
};

export type SaveStoreSetDto = {
    /**
     * At most one branch of each chain. An empty array clears the account's defaults.
     */
    branchIds: Array<string>;
};

export type ParseTextData = {
    body: ParseTextDto;
    path?: never;
    query?: never;
    url: '/ai/parse';
};

export type ParseTextResponses = {
    200: ParseResultDto;
};

export type ParseTextResponse = ParseTextResponses[keyof ParseTextResponses];

export type ReplaceDishData = {
    body: ReplaceDishDto;
    path?: never;
    query?: never;
    url: '/ai/replace-dish';
};

export type ReplaceDishResponses = {
    200: ParsedDishDto;
};

export type ReplaceDishResponse = ReplaceDishResponses[keyof ReplaceDishResponses];

export type GetAiUsageData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/ai/usage';
};

export type GetAiUsageResponses = {
    200: AiUsageDto;
};

export type GetAiUsageResponse = GetAiUsageResponses[keyof GetAiUsageResponses];

export type ReviewDishData = {
    body: ReviewDishDto;
    path?: never;
    query?: never;
    url: '/dishes/review';
};

export type ReviewDishResponses = {
    200: ParsedDishDto;
};

export type ReviewDishResponse = ReviewDishResponses[keyof ReviewDishResponses];

export type GetHouseholdData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/household';
};

export type GetHouseholdResponses = {
    200: HouseholdDto;
};

export type GetHouseholdResponse = GetHouseholdResponses[keyof GetHouseholdResponses];

export type UpdateHouseholdData = {
    body: UpdateHouseholdDto;
    path?: never;
    query?: never;
    url: '/household';
};

export type UpdateHouseholdResponses = {
    200: HouseholdDto;
};

export type UpdateHouseholdResponse = UpdateHouseholdResponses[keyof UpdateHouseholdResponses];

export type LeaveHouseholdData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/household/leave';
};

export type LeaveHouseholdResponses = {
    204: void;
};

export type LeaveHouseholdResponse = LeaveHouseholdResponses[keyof LeaveHouseholdResponses];

export type RemoveMemberData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/household/members/{id}';
};

export type RemoveMemberResponses = {
    204: void;
};

export type RemoveMemberResponse = RemoveMemberResponses[keyof RemoveMemberResponses];

export type RevokeInvitesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/invites';
};

export type RevokeInvitesResponses = {
    204: void;
};

export type RevokeInvitesResponse = RevokeInvitesResponses[keyof RevokeInvitesResponses];

export type CreateInviteData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/invites';
};

export type CreateInviteResponses = {
    201: InviteDto;
};

export type CreateInviteResponse = CreateInviteResponses[keyof CreateInviteResponses];

export type PreviewInviteData = {
    body?: never;
    path: {
        token: string;
    };
    query?: never;
    url: '/invites/{token}';
};

export type PreviewInviteResponses = {
    200: InvitePreviewDto;
};

export type PreviewInviteResponse = PreviewInviteResponses[keyof PreviewInviteResponses];

export type JoinHouseholdData = {
    body: JoinHouseholdDto;
    path: {
        token: string;
    };
    query?: never;
    url: '/invites/{token}/join';
};

export type JoinHouseholdResponses = {
    204: void;
};

export type JoinHouseholdResponse = JoinHouseholdResponses[keyof JoinHouseholdResponses];

export type GetPeopleData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/people';
};

export type GetPeopleResponses = {
    200: Array<PersonDto>;
};

export type GetPeopleResponse = GetPeopleResponses[keyof GetPeopleResponses];

export type CreatePersonData = {
    body: SavePersonDto;
    path?: never;
    query?: never;
    url: '/people';
};

export type CreatePersonResponses = {
    201: PersonDto;
};

export type CreatePersonResponse = CreatePersonResponses[keyof CreatePersonResponses];

export type DeletePersonData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/people/{id}';
};

export type DeletePersonResponses = {
    204: void;
};

export type DeletePersonResponse = DeletePersonResponses[keyof DeletePersonResponses];

export type UpdatePersonData = {
    body: SavePersonDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/people/{id}';
};

export type UpdatePersonResponses = {
    200: PersonDto;
};

export type UpdatePersonResponse = UpdatePersonResponses[keyof UpdatePersonResponses];

export type GetAisleOrdersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/aisle-orders';
};

export type GetAisleOrdersResponses = {
    200: AisleOrdersDto;
};

export type GetAisleOrdersResponse = GetAisleOrdersResponses[keyof GetAisleOrdersResponses];

export type ResetAisleOrderData = {
    body?: never;
    path: {
        branchId: string;
    };
    query?: never;
    url: '/aisle-orders/{branchId}';
};

export type ResetAisleOrderResponses = {
    200: AisleOrderDto;
};

export type ResetAisleOrderResponse = ResetAisleOrderResponses[keyof ResetAisleOrderResponses];

export type SaveAisleOrderData = {
    body: AisleSequenceDto;
    path: {
        branchId: string;
    };
    query?: never;
    url: '/aisle-orders/{branchId}';
};

export type SaveAisleOrderResponses = {
    200: AisleOrderDto;
};

export type SaveAisleOrderResponse = SaveAisleOrderResponses[keyof SaveAisleOrderResponses];

export type LearnAisleOrderData = {
    body: AisleSequenceDto;
    path: {
        branchId: string;
    };
    query?: never;
    url: '/aisle-orders/{branchId}/shops';
};

export type LearnAisleOrderResponses = {
    201: AisleOrderDto;
};

export type LearnAisleOrderResponse = LearnAisleOrderResponses[keyof LearnAisleOrderResponses];

export type RequestSignInCodeData = {
    body: RequestCodeDto;
    path?: never;
    query?: never;
    url: '/auth/code';
};

export type RequestSignInCodeResponses = {
    204: void;
};

export type RequestSignInCodeResponse = RequestSignInCodeResponses[keyof RequestSignInCodeResponses];

export type VerifySignInCodeData = {
    body: VerifyCodeDto;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifySignInCodeResponses = {
    200: SessionDto;
};

export type VerifySignInCodeResponse = VerifySignInCodeResponses[keyof VerifySignInCodeResponses];

export type SignOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/sign-out';
};

export type SignOutResponses = {
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The member who becomes the owner. Required of an owner who has members.
         */
        successorId?: string;
    };
    url: '/me';
};

export type DeleteAccountResponses = {
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetAccountResponses = {
    200: AccountDto;
};

export type GetAccountResponse = GetAccountResponses[keyof GetAccountResponses];

export type UpdateAccountData = {
    body: UpdateAccountDto;
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateAccountResponses = {
    200: AccountDto;
};

export type UpdateAccountResponse = UpdateAccountResponses[keyof UpdateAccountResponses];

export type SetAiConsentData = {
    body: AiConsentDto;
    path?: never;
    query?: never;
    url: '/me/ai-consent';
};

export type SetAiConsentResponses = {
    200: AccountDto;
};

export type SetAiConsentResponse = SetAiConsentResponses[keyof SetAiConsentResponses];

export type GetSubscriptionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/subscription';
};

export type GetSubscriptionResponses = {
    200: SubscriptionDto;
};

export type GetSubscriptionResponse = GetSubscriptionResponses[keyof GetSubscriptionResponses];

export type SubmitReceiptData = {
    body: ReceiptDto;
    path?: never;
    query?: never;
    url: '/subscription/receipts';
};

export type SubmitReceiptResponses = {
    200: SubscriptionDto;
};

export type SubmitReceiptResponse = SubmitReceiptResponses[keyof SubmitReceiptResponses];

export type GetCartProfilesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/cart-profiles';
};

export type GetCartProfilesResponses = {
    200: Array<CartProfileDto>;
};

export type GetCartProfilesResponse = GetCartProfilesResponses[keyof GetCartProfilesResponses];

export type CreateCartRunData = {
    body: CreateCartRunDto;
    path?: never;
    query?: never;
    url: '/cart-runs';
};

export type CreateCartRunResponses = {
    201: CartRunDto;
};

export type CreateCartRunResponse = CreateCartRunResponses[keyof CreateCartRunResponses];

export type GetCartRunData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/cart-runs/{id}';
};

export type GetCartRunResponses = {
    200: CartRunDto;
};

export type GetCartRunResponse = GetCartRunResponses[keyof GetCartRunResponses];

export type SetCartRunStateData = {
    body: SetCartRunStateDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/cart-runs/{id}/state';
};

export type SetCartRunStateResponses = {
    200: CartRunDto;
};

export type SetCartRunStateResponse = SetCartRunStateResponses[keyof SetCartRunStateResponses];

export type FailCartRunData = {
    body: FailCartRunDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/cart-runs/{id}/failure';
};

export type FailCartRunResponses = {
    200: CartRunDto;
};

export type FailCartRunResponse = FailCartRunResponses[keyof FailCartRunResponses];

export type VerifyCartRunData = {
    body: VerifyCartRunDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/cart-runs/{id}/verification';
};

export type VerifyCartRunResponses = {
    200: CartRunDto;
};

export type VerifyCartRunResponse = VerifyCartRunResponses[keyof VerifyCartRunResponses];

export type PriceListData = {
    body: PriceListDto;
    path?: never;
    query?: never;
    url: '/price';
};

export type PriceListResponses = {
    200: ComparisonDto;
};

export type PriceListResponse = PriceListResponses[keyof PriceListResponses];

export type PreviewItemsData = {
    body: PreviewItemsDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/lists/{id}/preview';
};

export type PreviewItemsResponses = {
    200: PreviewDto;
};

export type PreviewItemsResponse = PreviewItemsResponses[keyof PreviewItemsResponses];

export type GetListsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/lists';
};

export type GetListsResponses = {
    200: ListSummariesDto;
};

export type GetListsResponse = GetListsResponses[keyof GetListsResponses];

export type CreateListData = {
    body: CreateListDto;
    path?: never;
    query?: never;
    url: '/lists';
};

export type CreateListResponses = {
    201: ListDeltaDto;
};

export type CreateListResponse = CreateListResponses[keyof CreateListResponses];

export type DeleteListData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/lists/{id}';
};

export type DeleteListResponses = {
    204: void;
};

export type DeleteListResponse = DeleteListResponses[keyof DeleteListResponses];

export type GetListData = {
    body?: never;
    path: {
        id: string;
    };
    query?: {
        /**
         * The list version that the client holds.
         */
        since?: number;
    };
    url: '/lists/{id}';
};

export type GetListResponses = {
    200: ListDeltaDto;
};

export type GetListResponse = GetListResponses[keyof GetListResponses];

export type UpdateListData = {
    body: UpdateListDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/lists/{id}';
};

export type UpdateListResponses = {
    200: ListDeltaDto;
};

export type UpdateListResponse = UpdateListResponses[keyof UpdateListResponses];

export type ApplyOperationsData = {
    body: ApplyOperationsDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/lists/{id}/operations';
};

export type ApplyOperationsResponses = {
    200: OperationsResultDto;
};

export type ApplyOperationsResponse = ApplyOperationsResponses[keyof ApplyOperationsResponses];

export type GetPastItemsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/past-items';
};

export type GetPastItemsResponses = {
    200: Array<PastItemDto>;
};

export type GetPastItemsResponse = GetPastItemsResponses[keyof GetPastItemsResponses];

export type SearchBranchesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Words of a chain, branch or region name. Without it, every branch is returned.
         */
        query?: string;
    };
    url: '/branches';
};

export type SearchBranchesResponses = {
    200: Array<BranchDto>;
};

export type SearchBranchesResponse = SearchBranchesResponses[keyof SearchBranchesResponses];

export type GetConfigData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/config';
};

export type GetConfigResponses = {
    200: StoreConfigDto;
};

export type GetConfigResponse = GetConfigResponses[keyof GetConfigResponses];

export type MatchProductsData = {
    body: MatchProductsDto;
    path?: never;
    query?: never;
    url: '/match';
};

export type MatchProductsResponses = {
    200: CandidatesDto;
};

export type MatchProductsResponse = MatchProductsResponses[keyof MatchProductsResponses];

export type SearchProductsData = {
    body: SearchProductsDto;
    path?: never;
    query?: never;
    url: '/products/search';
};

export type SearchProductsResponses = {
    200: CandidatesDto;
};

export type SearchProductsResponse = SearchProductsResponses[keyof SearchProductsResponses];

export type GetFoodIndexData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/foods/index';
};

export type GetFoodIndexResponses = {
    200: FoodIndexDto;
};

export type GetFoodIndexResponse = GetFoodIndexResponses[keyof GetFoodIndexResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthResponses = {
    200: HealthDto;
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type ExtractRecipeData = {
    body: ExtractRecipeDto;
    path?: never;
    query?: never;
    url: '/recipes/extract';
};

export type ExtractRecipeResponses = {
    200: RecipeDraftDto;
};

export type ExtractRecipeResponse = ExtractRecipeResponses[keyof ExtractRecipeResponses];

export type ReadRecipeTextData = {
    body: RecipeTextDto;
    path?: never;
    query?: never;
    url: '/ai/recipe-text';
};

export type ReadRecipeTextResponses = {
    200: RecipeDraftDto;
};

export type ReadRecipeTextResponse = ReadRecipeTextResponses[keyof ReadRecipeTextResponses];

export type ReadRecipePhotoTextData = {
    body: RecipePhotoTextDto;
    path?: never;
    query?: never;
    url: '/ai/recipe-photo-text';
};

export type ReadRecipePhotoTextResponses = {
    200: RecipeDraftDto;
};

export type ReadRecipePhotoTextResponse = ReadRecipePhotoTextResponses[keyof ReadRecipePhotoTextResponses];

export type ChangeRecipeData = {
    body: RecipeChangeRequestDto;
    path?: never;
    query?: never;
    url: '/ai/recipe-change';
};

export type ChangeRecipeResponses = {
    200: ChangedRecipeDto;
};

export type ChangeRecipeResponse = ChangeRecipeResponses[keyof ChangeRecipeResponses];

export type GetRecipesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/recipes';
};

export type GetRecipesResponses = {
    200: Array<RecipeDto>;
};

export type GetRecipesResponse = GetRecipesResponses[keyof GetRecipesResponses];

export type CreateRecipeData = {
    body: CreateRecipeDto;
    path?: never;
    query?: never;
    url: '/recipes';
};

export type CreateRecipeResponses = {
    201: RecipeDto;
};

export type CreateRecipeResponse = CreateRecipeResponses[keyof CreateRecipeResponses];

export type DeleteRecipeData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}';
};

export type DeleteRecipeResponses = {
    204: void;
};

export type DeleteRecipeResponse = DeleteRecipeResponses[keyof DeleteRecipeResponses];

export type GetRecipeData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}';
};

export type GetRecipeResponses = {
    200: RecipeDto;
};

export type GetRecipeResponse = GetRecipeResponses[keyof GetRecipeResponses];

export type UpdateRecipeData = {
    body: UpdateRecipeDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}';
};

export type UpdateRecipeResponses = {
    200: RecipeDto;
};

export type UpdateRecipeResponse = UpdateRecipeResponses[keyof UpdateRecipeResponses];

export type SetRecipeSharingData = {
    body: RecipeSharingDto;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}/sharing';
};

export type SetRecipeSharingResponses = {
    200: RecipeDto;
};

export type SetRecipeSharingResponse = SetRecipeSharingResponses[keyof SetRecipeSharingResponses];

export type GetRecipeVersionsData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}/versions';
};

export type GetRecipeVersionsResponses = {
    200: Array<RecipeVersionDto>;
};

export type GetRecipeVersionsResponse = GetRecipeVersionsResponses[keyof GetRecipeVersionsResponses];

export type RestoreRecipeVersionData = {
    body?: never;
    path: {
        id: string;
        version: number;
    };
    query?: never;
    url: '/recipes/{id}/versions/{version}/restore';
};

export type RestoreRecipeVersionResponses = {
    200: RecipeDto;
};

export type RestoreRecipeVersionResponse = RestoreRecipeVersionResponses[keyof RestoreRecipeVersionResponses];

export type GetStoreSetData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/store-set';
};

export type GetStoreSetResponses = {
    200: StoreSetDto;
};

export type GetStoreSetResponse = GetStoreSetResponses[keyof GetStoreSetResponses];

export type SaveStoreSetData = {
    body: SaveStoreSetDto;
    path?: never;
    query?: never;
    url: '/store-set';
};

export type SaveStoreSetResponses = {
    200: StoreSetDto;
};

export type SaveStoreSetResponse = SaveStoreSetResponses[keyof SaveStoreSetResponses];
