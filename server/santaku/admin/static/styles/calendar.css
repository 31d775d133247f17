.calendar-card {
  padding: 12px;
}

.calendar-month {
  min-width: 7.5em;
  font-size: 1.25rem;
  text-align: center;
}

.calendar {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 6px;
}

.weekdays {
  padding-bottom: 8px;
  text-align: center;
}

.calendar-day {
  display: flex;
  flex-direction: column;
  gap: 2px;
  height: 100%;
  min-height: 96px;
  padding: 6px 10px;
  border: 2px solid transparent;
  border-radius: var(--radius-tile);
  text-decoration: none;
}

.calendar-day.past {
  background: var(--background);
  color: var(--text-secondary);
}

.calendar-day:hover,
.calendar-day[aria-current] {
  border-color: currentColor;
}

.calendar-day time {
  display: flex;
  gap: 4px;
  align-items: center;
  justify-content: space-between;
  font-weight: 900;
}

.calendar-day .icon {
  width: 12px;
  height: 12px;
  vertical-align: -1px;
}

.day-question {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.4;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

/* The grid shows the day's number, and keeps the whole date for screen readers. */
@media (width >= 640px) {
  .day-name {
    position: absolute;
    clip-path: inset(50%);
    width: 1px;
    overflow: hidden;
    white-space: nowrap;
  }
}

@media (width < 640px) {
  .calendar {
    grid-template-columns: minmax(0, 1fr);
  }

  .weekdays,
  .calendar-gap,
  .day-number {
    display: none;
  }

  .calendar-day {
    min-height: 44px;
    justify-content: center;
  }
}
