// Model-labelled. ../table.js explains the rows.

export const SCOTLAND = {
  Islay: `
    Ardbeg=4: +Blasda=1; Ardnahoe=3; Bowmore=2; Caol Ila=3: +Highland=0; Kilchoman=4: +100% Islay=?#
    Bruichladdich=0: Port Charlotte=3, Octomore=4#, Classic Laddie, Lochindaal=4, +Infinity=?, +3D=?,
      +PC=3#
    Bunnahabhain: +Moine=3, Staoisha=3, +Toiteach=3, +Cruach Mhona=3, +Ceobanach=3, +Stiuireadair=0
    Lagavulin=4; Laphroaig/Laphroig/Laphraoig=4; Port Ellen=3
    *Big Peat=4; *Smokehead=4; *Port Askaig=3; *Finlaggan=3; *Ileach=3; *Scarabus=3
    *Elements of Islay~; *Mac-Talla`,
  Campbeltown: `
    Springbank=1: Longrow=3, Hazelburn=0; Glen Scotia; Glengyle: Kilkerran; *Campbeltown Loch`,
  Islands: `
    Abhainn Dearg; Arran/Lochranza=0: Machrie Moor=2; Lagg=3; Highland Park=1; Scapa=0: +Glansa=1
    Jura; Isle of Harris: Hearach=1; Isle of Raasay/Raasay; Talisker=2; Torabhaig=3
    Tobermory=0: Ledaig=3; Isle of Tiree; Benbecula; North Uist`,
  Lowlands: `
    Aberargie; Ardgowan; Ailsa Bay; Annandale: Man O'Sword=3, Man O'Words=0; Auchentoshan=0; Bladnoch=0: +Alinta=?
    Bonnington; Borders Distillery; Clydeside=0; Daftmill=0; Eden Mill; Falkirk; Glenkinchie=0
    Glasgow Distillery: Glasgow 1770/1770 Glasgow; Holyrood; InchDairnie; Jackton; Kingsbarns=0; Leven Distillery
    Lindores Abbey/Lindores=0; Lochlea; Port of Leith; Rosebank=0
    Inverleven=0; Kinclaith; Ladyburn=0; Littlemill; St Magdalene/Saint Magdalene/Linlithgow
    Cameronbridge=0: Haig Club, Cameron Brig; Girvan=0; North British=0; Strathclyde=0
    Cambus=0; Carsebridge=0; Port Dundas=0`,
  Highlands: `
    Aberfeldy=0; Arbikie; Ardmore=2: Ardlair=0; Ardnamurchan; Ardross; Balblair=0; Ben Nevis
    Blair Athol/Blair Atholl=0; Brora; Clynelish; Dalmore=0; Dalwhinnie; Deanston=0; Dornoch
    Edradour=0: Ballechin=3; Fettercairn; Glen Garioch; Glen Ord=0; Glencadam=0; GlenDronach=0
    Glenglassaugh: +Torfa=3; Glengoyne=0; Glenmorangie=0: +Finealta=1, +Tale of the Forest=?
    Glenturret: Ruadh Maor/Ruadh Mhor=3; GlenWyvis=0; Invergordon=0; 8 Doors
    Knockdhu: anCnoc; Loch Lomond: Inchmurrin=0, Inchmoan=3, Croftengea=3, Inchfad=3
    Macduff=0: Glen Deveron/Deveron; Nc'nean=0; Oban=1; Pulteney/Old Pulteney=0
    Royal Brackla/Brackla=0; Royal Lochnagar/Lochnagar=0; Strathearn; Teaninich=0
    Tomatin=0: Cù Bòcan=1, +Earth=?; Tullibardine=0; Wolfburn; Uile-bheist
    Banff; Glen Albyn; Glen Mhor; Glenesk; Glenlochy; Glenugie; Glenury Royal/Glenury; Lochside
    Millburn; North Port`,
  Speyside: `
    Aberlour=0: A'bunadh; Allt-a-Bhainne; Auchroisk=0; Aultmore=0; Ballindalloch=0; Balmenach=0
    Balvenie=0; Benriach: +Curiositas=3; Benrinnes=0; Benromach=1: +Organic=0; Braeval/Braes of Glenlivet=0
    Cabrach; Cairn Distillery; Cardhu=0; Cragganmore=0; Craigellachie=0; Dailuaine=0; Dalmunach=0
    Dufftown=0; Dunphail; Glen Elgin=0; Glen Grant=0; Glen Keith=0; Glen Moray=0; Glen Spey=0
    GlenAllachie=0: Meikle Tòir=3; Glenburgie=0; Glendullan=0; Glenfarclas=0
    Glenfiddich=0: +Fire and Cane=?, +Vintage Cask=?, +Caoran=?; Glenlivet=0; Glenlossie=0
    Glenrothes=0; Glentauchers=0; Inchgower=0; Kininvie=0; Knockando=0; Linkwood=0; Longmorn=0
    Macallan=0: +Rare Cask Black=?; Mannochmore=0; Miltonduff=0; Mortlach=0; Roseisle=0; Speyburn=0
    Speyside Distillery; Strathisla=0; Strathmill=0; Tamdhu=0; Tamnavulin=0
    Tomintoul=0: Old Ballantruan=3; Tormore=0
    Caperdonich; Coleburn; Convalmore; Dallas Dhu; Imperial Distillery; Pittyvaich`,
  Scotland: `
    *Johnnie Walker/Johnny Walker: +Black=1, +Double Black=2, +Green=1, +Blue=1, +Red=1
    *Chivas Regal=0; *Chivas~; *Royal Salute; *Ballantine's; *Dewar's; *Famous Grouse; *Naked Malt
    *Monkey Shoulder=0; *Grant's~; *Bell's; *Teacher's; *J&B; *Cutty Sark; *Whyte & Mackay
    *Black Bottle; *White Horse; *Buchanan's; *Old Parr; *Vat 69; *Black & White~; *William Lawson's
    *Compass Box~; *Peat Monster=3; *Spice Tree=0; *Hedonism=0; *Orchard House; *Singleton~
    *Scallywag=0; *Timorous Beastie; *Rock Island; *Sheep Dip; *Té Bheag; *Islay Mist; *Copper Dog`,
};
