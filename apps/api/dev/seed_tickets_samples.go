package main

import (
	"loggia/api/dev/scenes"
	"loggia/api/internal/tickets"
)

type ticketSample struct {
	title, description, category, priority, reason string
	status                                         tickets.Status
	// The creator is partner<partnerNumber>@ or employee<employeeNumber>@.
	partnerNumber, employeeNumber int
	// minutesAgo applies when daysAgo is 0.
	daysAgo, minutesAgo int
	photos              []scenes.Scene
	// comments alternate between the creator and the first administrator.
	comments []string
	task     *taskSample
}

type taskSample struct {
	title, description, taskType, priority, notes string
	status                                        tickets.TaskStatus
	// The assignee is employee<employeeNumber>@, or nobody for 0.
	employeeNumber int
	dueInDays      int
}

// ticketSamples is ordered newest first.
var ticketSamples = []ticketSample{
	{
		title: "Water leak above till", category: "maintenance", priority: "urgent", status: tickets.StatusNew, partnerNumber: 1, minutesAgo: 8,
		description: "Dripping from the ceiling since we opened. We have moved the card reader.",
		photos:      []scenes.Scene{scenes.CeilingStain, scenes.WetFloor}, comments: []string{"It is getting faster now."},
	},
	{
		title: "Shutter will not lock", category: "security", priority: "high", status: tickets.StatusNew, partnerNumber: 10, minutesAgo: 67,
		description: "The shutter stops two centimeters above the floor, so the bolt misses its slot. We keep customers' phones overnight.",
		photos:      []scenes.Scene{scenes.Shutter},
	},
	{
		title: "Spill by the elevators", category: "cleaning", status: tickets.StatusNew, employeeNumber: 3, minutesAgo: 130,
		description: "A soft drink on level 1, in front of the north elevators. I have put out a warning sign.",
		photos:      []scenes.Scene{scenes.WetFloor},
	},
	{
		title: "Copy of last month's invoice", category: "administrative", priority: "low", status: tickets.StatusNew, partnerNumber: 7, daysAgo: 1,
		description: "Our accountant needs the maintenance fee invoice with the new billing address.",
	},
	{
		title: "Drain smell in the stockroom", category: "maintenance", status: tickets.StatusNew, partnerNumber: 11, daysAgo: 1,
		description: "Strongest early in the morning, near the floor drain.",
		comments:    []string{"The store next door has noticed it too.", "Then it may be the shared line. I am asking the plumbing contractor for a date."},
		task:        &taskSample{title: "Flush the floor drain in B-5", status: tickets.TaskCancelled, employeeNumber: 1, dueInDays: 1},
	},
	{
		title: "Air conditioning is noisy", category: "maintenance", status: tickets.StatusInProgress, partnerNumber: 1, daysAgo: 2,
		description: "The unit above the reading corner rattles whenever the fan starts.",
		photos:      []scenes.Scene{scenes.AirConditioner},
		comments:    []string{"Mornings are best for a visit.", "Noted. Diego will take a first look today.", "Thank you!"},
		task: &taskSample{
			title: "Repair the air conditioner in A-12", status: tickets.TaskInProgress, employeeNumber: 1,
			description: "Check the fan and its mounts. The store prefers a morning visit.", notes: "The fan bearing is worn. There is a spare in the workshop.",
		},
	},
	{
		title: "Loading bay light out", category: "maintenance", priority: "high", status: tickets.StatusAssigned, employeeNumber: 1, daysAgo: 2,
		description: "Dock 2 is dark during early deliveries.", photos: []scenes.Scene{scenes.Lamp},
		task: &taskSample{title: "Replace the lamp at dock 2", description: "Book the scissor lift first.", status: tickets.TaskPending, employeeNumber: 1},
	},
	{
		title: "Two more parking passes", category: "administrative", priority: "low", status: tickets.StatusAssigned, partnerNumber: 4, daysAgo: 3,
		description: "Two optometrists join us next week.",
		task:        &taskSample{title: "Issue two parking passes for A-3", taskType: "administrative", status: tickets.TaskPending, dueInDays: 3},
	},
	{
		title: "Camera offline at the east entrance", category: "security", priority: "high", status: tickets.StatusInProgress, employeeNumber: 3, daysAgo: 3,
		description: "Camera 14 has shown no picture since the storm.",
		task:        &taskSample{title: "Restore camera 14", status: tickets.TaskInProgress, employeeNumber: 3, dueInDays: -1, notes: "Water in the junction box. A new connector is on order."},
	},
	{
		title: "Extractor hood is weak", category: "maintenance", priority: "high", status: tickets.StatusInProgress, partnerNumber: 12, daysAgo: 4,
		description: "Smoke drifts into the food court at lunchtime. We cleaned our own filters yesterday.",
		task:        &taskSample{title: "Inspect the food court exhaust duct", status: tickets.TaskInProgress, employeeNumber: 2, dueInDays: 1},
	},
	{
		title: "Cracked floor tile", category: "maintenance", status: tickets.StatusInProgress, partnerNumber: 9, daysAgo: 5,
		description: "Right at our entrance. The edge catches stroller wheels.", photos: []scenes.Scene{scenes.FloorTiles},
		task: &taskSample{title: "Replace the tile outside B-2", status: tickets.TaskInProgress, employeeNumber: 1, dueInDays: -2, notes: "Removed the loose pieces and covered the gap."},
	},
	{
		title: "Directory shows our old name", category: "other", priority: "low", status: tickets.StatusInProgress, partnerNumber: 6, daysAgo: 5,
		description: "Both boards by the main entrance still say Marea Beach.",
		task:        &taskSample{title: "Order new directory strips", taskType: "administrative", status: tickets.TaskInProgress, employeeNumber: 2, dueInDays: 5, notes: "The store has approved the proof."},
	},
	{
		title: "Fire door does not close", category: "security", priority: "urgent", status: tickets.StatusInProgress, employeeNumber: 2, daysAgo: 5,
		description: "The door to stairwell C stays ajar on level 2.",
		task:        &taskSample{title: "Fit a new closer in stairwell C", status: tickets.TaskInProgress, employeeNumber: 3},
	},
	{
		title: "Bins not collected", category: "cleaning", status: tickets.StatusAssigned, partnerNumber: 2, daysAgo: 5,
		description: "The organic waste in the service corridor was missed twice this week.",
		comments:    []string{"We are running out of room for the bags.", "Sorry about that. Paula will go over the route with the contractor."},
		task:        &taskSample{title: "Review the waste collection route", status: tickets.TaskPending, employeeNumber: 2, dueInDays: -1},
	},
	{
		title: "Window spotlight flickers", category: "maintenance", status: tickets.StatusResolved, partnerNumber: 1, daysAgo: 5,
		description: "The second light from the door goes on and off every few seconds.", photos: []scenes.Scene{scenes.Lamp},
		task: &taskSample{title: "Fix the spotlight in A-12", status: tickets.TaskDone, employeeNumber: 1, dueInDays: -4, notes: "Replaced the LED driver."},
	},
	{
		title: "Gum outside the entrance", category: "cleaning", priority: "low", status: tickets.StatusResolved, partnerNumber: 5, daysAgo: 5,
		description: "Several patches around the bench.",
		task:        &taskSample{title: "Steam clean outside A-5", status: tickets.TaskDone, employeeNumber: 2, dueInDays: -3},
	},
	{
		title: "After-hours access for stocktaking", category: "administrative", status: tickets.StatusResolved, partnerNumber: 8, daysAgo: 6,
		description: "Four people, until 1 am on the last day of the month.",
		task:        &taskSample{title: "Add B-1 to the night access list", taskType: "administrative", status: tickets.TaskDone, employeeNumber: 3, dueInDays: -5},
	},
	{
		title: "Escalator handrail is slow", category: "maintenance", priority: "high", status: tickets.StatusResolved, employeeNumber: 2, daysAgo: 6,
		description: "On the atrium escalator going up, the left handrail lags behind the steps.",
		task:        &taskSample{title: "Get the atrium escalator serviced", status: tickets.TaskDone, employeeNumber: 1, dueInDays: -6, notes: "The service company tensioned the drive belt."},
	},
	{
		title: "Sale rack in the corridor", category: "other", priority: "low", status: tickets.StatusRejected, partnerNumber: 3, daysAgo: 8,
		description: "May we keep a rack outside the store on weekends?", reason: "That stretch is an evacuation route and has to stay clear.",
	},
	{
		title: "No hot water", category: "maintenance", priority: "urgent", status: tickets.StatusClosed, partnerNumber: 2, daysAgo: 9,
		description: "We cannot run the dishwasher.", comments: []string{"Cold water works as usual.", "Diego is on his way."},
		task: &taskSample{title: "Restore hot water in A-1", status: tickets.TaskDone, employeeNumber: 1, dueInDays: -9, notes: "Replaced the heater's thermostat."},
	},
	{
		title: "Lost key to the service door", category: "security", priority: "high", status: tickets.StatusClosed, partnerNumber: 15, daysAgo: 11,
		description: "A key went missing yesterday. Please change the cylinder.",
		task:        &taskSample{title: "Change the lock in A-11", status: tickets.TaskDone, employeeNumber: 3, dueInDays: -11, notes: "Three new keys signed for."},
	},
	{
		title: "Stockroom door sticks", category: "maintenance", priority: "low", status: tickets.StatusClosed, partnerNumber: 1, daysAgo: 13,
		description: "It scrapes the floor and takes both hands to open.",
		task:        &taskSample{title: "Adjust the stockroom door in A-12", status: tickets.TaskDone, employeeNumber: 1, dueInDays: -10},
	},
	{
		title: "Card terminal has no signal", category: "other", status: tickets.StatusRejected, partnerNumber: 13, daysAgo: 15,
		description: "Payments time out several times a day.", reason: "The terminal uses your bank's own SIM card, so the bank has to replace it.",
	},
	{
		title: "Ants near the planters", category: "cleaning", status: tickets.StatusClosed, partnerNumber: 14, daysAgo: 17,
		description: "A trail runs from the planters to our counter.",
		task:        &taskSample{title: "Arrange pest control by A-8", status: tickets.TaskDone, employeeNumber: 2, dueInDays: -15},
	},
	{
		title: "Freezer circuit keeps tripping", category: "maintenance", priority: "urgent", status: tickets.StatusClosed, partnerNumber: 22, daysAgo: 20,
		description: "Three times since we opened. The display is starting to thaw.",
		task:        &taskSample{title: "Test the freezer circuit in C-3", status: tickets.TaskDone, employeeNumber: 1, dueInDays: -20, notes: "A loose terminal had overheated. Fitted a new breaker."},
	},
	{
		title: "Corridor music is too loud", category: "other", priority: "low", status: tickets.StatusClosed, partnerNumber: 17, daysAgo: 23,
		description: "The speaker is right above our fitting room.",
		task:        &taskSample{title: "Lower the speaker by B-6", status: tickets.TaskDone, employeeNumber: 2, dueInDays: -21},
	},
	{
		title: "Proof of tenancy for our insurer", category: "administrative", status: tickets.StatusClosed, partnerNumber: 18, daysAgo: 26,
		description: "A signed letter with the unit and the contract dates is enough.",
		task:        &taskSample{title: "Prepare a tenancy letter for B-8", taskType: "administrative", status: tickets.TaskDone, employeeNumber: 2, dueInDays: -23},
	},
	{
		title: "Graffiti on the shutter", category: "cleaning", status: tickets.StatusClosed, partnerNumber: 3, daysAgo: 29,
		description: "Marker pen on the lower panels.",
		task:        &taskSample{title: "Clean the shutter of A-2", status: tickets.TaskDone, employeeNumber: 1, dueInDays: -28},
	},
	{
		title: "Van blocks the delivery ramp", category: "security", status: tickets.StatusClosed, partnerNumber: 16, daysAgo: 33,
		description: "A white van has been parked there since yesterday.",
		task:        &taskSample{title: "Clear the delivery ramp", status: tickets.TaskDone, employeeNumber: 3, dueInDays: -33, notes: "It belonged to a shopfitter, who has moved it."},
	},
	{
		title: "Low pressure in the showers", category: "maintenance", status: tickets.StatusClosed, partnerNumber: 24, daysAgo: 38,
		description: "Worst between 7 and 9 in the morning.",
		task:        &taskSample{title: "Check the booster pump for level 2", status: tickets.TaskDone, employeeNumber: 1, dueInDays: -36, notes: "Cleaned the inlet strainer."},
	},
}

var standaloneTaskSamples = []taskSample{
	{title: "Test the backup generator", description: "Run it for 20 minutes under load and note the fuel level.", status: tickets.TaskPending, employeeNumber: 1},
	{title: "Read the water meters", description: "All food court units.", status: tickets.TaskPending, employeeNumber: 1, dueInDays: 4},
	{title: "Collect insurance certificates", description: "Five stores renew this month.", taskType: "administrative", status: tickets.TaskPending, employeeNumber: 2, dueInDays: 7},
	{title: "Set up power for the night market", description: "Twelve outlets around the atrium.", priority: "high", status: tickets.TaskPending, dueInDays: 5},
	{title: "Inspect the fire extinguishers", status: tickets.TaskDone, employeeNumber: 3, dueInDays: -2, notes: "Two on level 1 were sent for recharging."},
	{title: "Put up the cinema screen", priority: "low", status: tickets.TaskCancelled, employeeNumber: 1, dueInDays: 10},
}
