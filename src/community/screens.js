export const communityScreens = [
  {name: 'Friends', title: 'friends.title', load: () => require('./friends/FriendsScreen.js').FriendsScreen},
  {name: 'Handle', title: 'community.handle.title', load: () => require('./HandleScreen.js').HandleScreen},
  {name: 'BlockedPeople', title: 'community.blocked.title', load: () => require('./BlockedScreen.js').BlockedScreen},
  {
    name: 'CommunityReport',
    title: 'community.report.title',
    load: () => require('./CommunityReportScreen.js').CommunityReportScreen,
  },
  {name: 'CommunityRules', title: 'community.rules.title', load: () => require('./RulesScreen.js').RulesScreen},
  {
    name: 'Marketplace',
    title: 'marketplace.title',
    load: () => require('./marketplace/MarketplaceScreen.js').MarketplaceScreen,
  },
  {
    name: 'MyListings',
    title: 'marketplace.mine.title',
    load: () => require('./marketplace/MyListingsScreen.js').MyListingsScreen,
  },
  {
    name: 'Listing',
    title: 'marketplace.listing.title',
    load: () => require('./marketplace/ListingScreen.js').ListingScreen,
  },
  {
    name: 'NewListing',
    title: 'marketplace.form.newTitle',
    load: () => require('./marketplace/NewListingScreen.js').NewListingScreen,
    paid: true,
  },
  {
    name: 'EditListing',
    title: 'marketplace.form.editTitle',
    load: () => require('./marketplace/EditListingScreen.js').EditListingScreen,
    paid: true,
  },
];
