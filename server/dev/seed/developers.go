package seed

import "strings"

const emailDomain = "@example.com"

// developer is a fictional member and their app. One without appName has no app.
type developer struct {
	name        string
	appName     string
	packageID   string
	description string
}

// mainMember is the first test login. Every tab has something to show for them.
const mainMember = "Sam"

var developers = []developer{
	{mainMember, "Tide Notes", "com.example.tide", "Notes that sort themselves by when you will need them. Works offline and exports to Markdown."},
	{"Idris", "Pantry Pal", "com.example.pantrypal", "Scan groceries as you unpack them, and get a nudge before anything expires."},
	{"Noor", "Sleep Sketch", "com.example.sleepsketch", "A dream journal that you can draw in with one eye open."},
	{"Mara", "Trail Log", "com.example.traillog", "Records hikes with the screen off and barely touches the battery."},
	{"Wen", "Chord Drill", "com.example.chorddrill", "Five minutes of ear training a day for guitar and piano."},
	{"Sofia", "Plant Clock", "com.example.plantclock", "Watering reminders that follow the season and your windowsill."},
	{"Jonas", "Ledger Lite", "com.example.ledgerlite", "A budget in three taps. No account and no bank login."},
	{"Priya", "Kana Sprint", "com.example.kanasprint", "Learn hiragana and katakana in sixty-second rounds."},
	{"Mateo", "Bus Radar", "com.example.busradar", "Live departures for the three stops that you actually use."},
	{"Aiko", "Fold Along", "com.example.foldalong", "Origami instructions that wait for your hands."},
	{"Lena", "Stitch Count", "com.example.stitchcount", "A row counter for knitters, with charts and voice control."},
	{"Omar", "Dice Tower", "com.example.dicetower", "Dice, timers and score sheets for game night."},
	{"Chidi", "Habit Bricks", "com.example.habitbricks", "Every day that you keep a habit adds a brick to your town."},
	{"Elif", "Brew Timer", "com.example.brewtimer", "Pour-over recipes with a timer for every pour."},
	{"Ravi", "Star Finder", "com.example.starfinder", "Point your phone at the sky and see what is up there."},
	{"Freya", "Pack List", "com.example.packlist", "Packing lists that learn from your last trip."},
	{"Diego", "Rep Counter", "com.example.repcounter", ""},
	{"Tom", "Split Bill", "com.example.splitbill", "Photograph the receipt and tap who had what."},
	{"Yara", "Bird Ear", "com.example.birdear", "A quiz that teaches you the birds of your street by their song."},
	{"Kenji", "Pixel Pond", "com.example.pixelpond", "A calm fishing game for the commute."},
	{name: newcomer},
	{name: externalTester},
	{name: moderator},
}

const (
	newcomer       = "Nina"
	externalTester = "Rosa"
	moderator      = "Morgan"
)

// partnership is a set of accepted handshakes between one member and each of several.
type partnership struct {
	day      int
	member   string
	partners []string
}

var partnerships = []partnership{
	{0, "Noor", strings.Fields("Sofia Jonas Priya Mateo Aiko Lena Omar Chidi Elif Ravi Freya Diego")},
	{8, mainMember, strings.Fields("Idris Mara Wen Sofia Jonas Priya Mateo Aiko Lena Omar Chidi Elif Ravi Freya Diego")},
	{11, "Idris", strings.Fields("Mara Wen Sofia Jonas Priya Mateo Aiko Lena Omar Chidi Elif")},
	{13, "Mara", strings.Fields("Wen Sofia Jonas Priya Mateo Aiko Lena")},
	{14, "Wen", strings.Fields("Omar Chidi Elif Ravi")},
}

// absence lists the days on which tester does not open owner's app.
type absence struct {
	tester string
	owner  string
	days   []int
}

// oddDays are the absences of a tester who opens an app just often enough to avoid a flag.
var oddDays = []int{1, 3, 5, 7, 9, 11, 13}

var absences = []absence{
	{"Chidi", "Noor", oddDays},
	{"Elif", "Noor", oddDays},
	{"Ravi", "Noor", oddDays},
	{"Freya", "Noor", oddDays},
	{"Diego", "Noor", oddDays},
	{"Wen", mainMember, []int{11}},
	{"Mara", mainMember, []int{lastDay}},
	{"Priya", mainMember, []int{12, lastDay}},
	{"Diego", mainMember, []int{14, 15, lastDay}},
	{mainMember, "Mara", []int{12, lastDay}},
	{mainMember, "Idris", []int{lastDay}},
	{mainMember, "Sofia", []int{lastDay}},
	{mainMember, "Aiko", []int{lastDay}},
}

func getEmail(name string) string { return strings.ToLower(name) + emailDomain }
